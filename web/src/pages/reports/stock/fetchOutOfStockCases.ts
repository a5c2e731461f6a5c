import { fetchRecords, queryManaged } from '@shelfroute/client/queries';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { compact, uniq } from 'es-toolkit';
import { where } from 'firebase/firestore';

import type { ScopeFilterValues } from '../../../hooks/useScopeFilters';
import type { Session } from '../../../hooks/useSession';
import { fetchRecordsById } from '../fetchRecordsById';
import { fetchReportRows, type ReportOptions } from '../fetchReportRows';
import { queryFinishedTasks } from '../reportQueries';
import { type OutOfStockCase, resolveMergedOutlets, stockSource } from './stockRows';

/** Reads the outlets that others were merged into, which are far fewer than the directory. */
async function fetchSurvivingOutlets(session: Session): Promise<Outlet[]> {
  const mergedOutlets = await fetchRecords(
    queryManaged(session, 'outlets', where('status', '==', 'merged')),
  );
  const survivorIds = uniq(compact(mergedOutlets.map((outlet) => outlet.merged_into)));
  return [...(await fetchRecordsById(session, 'outlets', survivorIds)).values()];
}

export async function fetchOutOfStockCases(
  session: Session,
  filters: ScopeFilterValues,
  options: ReportOptions,
): Promise<OutOfStockCase[]> {
  const taskQuery = queryFinishedTasks(session, filters);
  const cases = await fetchReportRows(session, taskQuery, stockSource, options);
  return resolveMergedOutlets(cases, await fetchSurvivingOutlets(session));
}
