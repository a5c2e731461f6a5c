import { queryManaged } from '@shelfroute/client/queries';
import { orderBy, query, where } from 'firebase/firestore';

import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useLiveCount } from '../../hooks/usePendingCounts';
import { useSession } from '../../hooks/useSession';
import { queryVisits } from './queryVisits';
import type { VisitFilters } from './useVisitFilters';

/** Returns the surviving outlet for `outletId` and every id that its history is stored under. */
function useOutletHistory(outletId: string | null) {
  const session = useSession();
  const queryOutlets = (field: string, operator: '==' | 'array-contains') =>
    outletId ? queryManaged(session, 'outlets', where(field, operator, outletId)) : null;
  const outletQuery = useLiveQuery(queryOutlets('id', '=='));
  const survivorQuery = useLiveQuery(queryOutlets('merged_outlet_ids', 'array-contains'));

  const outlet = [...(survivorQuery.data ?? []), ...(outletQuery.data ?? [])].find(
    ({ status }) => status !== 'merged',
  );
  const knownIds = outlet ? [outlet.id, ...outlet.merged_outlet_ids] : [outletId];
  return {
    outlet,
    outletIds: knownIds.filter((id) => id !== null),
    isLoaded: !outletId || (outletQuery.data !== undefined && survivorQuery.data !== undefined),
    error: outletQuery.error ?? survivorQuery.error,
    refetch: () => [outletQuery, survivorQuery].forEach(({ refetch }) => refetch()),
  };
}

/** Listens to the visits that match `filters`, newest first, and to the size of each queue. */
export function useVisitQueue(filters: VisitFilters) {
  const session = useSession();
  const history = useOutletHistory(filters.outletId);
  const queryQueue = (queue: VisitFilters['queue']) =>
    history.isLoaded ? queryVisits(session, { ...filters, queue }, history.outletIds) : null;
  const sortByArrival = (queries: ReturnType<typeof queryQueue>) =>
    queries && queries.map((visits) => query(visits, orderBy('received_at', 'desc')));

  const pageQuery = usePagedQuery(queryQueue(filters.queue), 'received_at', 'desc');
  return {
    visitsQuery: history.error
      ? { ...pageQuery, error: history.error, refetch: history.refetch }
      : pageQuery,
    outlet: history.outlet,
    counts: {
      review: useLiveCount(sortByArrival(queryQueue('review'))),
      flagged: useLiveCount(sortByArrival(queryQueue('flagged'))),
      all: undefined,
    },
  };
}
