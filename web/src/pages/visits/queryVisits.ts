import { queryManaged, type ReadContext, whereIfSet } from '@shelfroute/client/queries';
import { whereInQueue } from '@shelfroute/client/visitQueue';
import { chunk } from 'es-toolkit';
import { query, where } from 'firebase/firestore';

import type { VisitFilters } from './useVisitFilters';

/** Firestore allows 100 conditions, and a query has up to 9 of them for each outlet. */
const OUTLETS_PER_QUERY = 10;

/**
 * Returns queries that do not overlap, and together match `filters`. `outletIds` replaces
 * `filters.outletId` with that outlet and those merged into it.
 */
export function queryVisits(
  context: ReadContext,
  filters: VisitFilters,
  outletIds: readonly string[],
) {
  const { queue, region, workerId, flag } = filters;
  const visits = queryManaged(
    context,
    'visits',
    ...whereInQueue(queue),
    ...whereIfSet('region', region),
    ...whereIfSet('owner_id', workerId),
    ...(flag ? [where('review_flags', 'array-contains', flag)] : []),
  );
  if (outletIds.length === 0) return [visits];
  return chunk(outletIds, OUTLETS_PER_QUERY).map((ids) =>
    query(visits, where('outlet_id', 'in', ids)),
  );
}
