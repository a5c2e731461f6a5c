import { LAST_VISIT_PAGE_SIZE } from '@shelfroute/core/records/lastVisitPage';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { chunk } from 'es-toolkit';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { getReference, queryOrganisation } from '../shared/collections';
import { deriveId } from '../shared/deriveId';
import { streamRecords } from '../shared/streamRecords';

type OutletVisit = Pick<Outlet, 'id' | 'region' | 'status' | 'last_visit_at'>;

/**
 * Packs the last visits of the outlets changed since `changedAfter` into pages, so that a phone
 * reads one document for all visits of its region. A repeated call replaces the pages of `day`.
 */
export async function publishLastVisits(
  orgId: string,
  day: string,
  changedAfter: number,
): Promise<void> {
  const query = queryOrganisation('outlets', orgId)
    .where('updated_at', '>', Timestamp.fromMillis(changedAfter))
    .select('id', 'region', 'status', 'last_visit_at');
  const outlets = ((await streamRecords(query)) as OutletVisit[]).filter(
    ({ status, last_visit_at }) => status === 'approved' && last_visit_at !== null,
  );
  for (const region of new Set(outlets.map((outlet) => outlet.region))) {
    const entries = outlets
      .filter((outlet) => outlet.region === region)
      .map(({ id, last_visit_at }) => [id, last_visit_at] as const);
    for (const [pageIndex, pageEntries] of chunk(entries, LAST_VISIT_PAGE_SIZE).entries()) {
      const page = {
        id: deriveId(orgId, region, day, pageIndex),
        org_id: orgId,
        region,
        last_visits_json: JSON.stringify(Object.fromEntries(pageEntries)),
        updated_at: FieldValue.serverTimestamp(),
      };
      await getReference('lastVisitPages', page.id).set(page);
    }
  }
}
