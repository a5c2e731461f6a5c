import { fetchCount } from '@shelfroute/client/fetchCount';
import {
  fetchRecords,
  queryManaged,
  type ReadContext,
  whereIfSet,
} from '@shelfroute/client/queries';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { limit, orderBy, query, where } from 'firebase/firestore';

export type AttentionCounts = Awaited<ReturnType<typeof fetchAttentionCounts>>;

interface AttentionScope {
  region: string | null;
  includesFailedExports: boolean;
  includesUnassignedOutlets: boolean;
}

/** Counts what awaits a decision now, whatever its date. */
export async function fetchAttentionCounts(context: ReadContext, scope: AttentionScope) {
  const inRegion = whereIfSet('region', scope.region);
  const visits = queryManaged(
    context,
    'visits',
    ...inRegion,
    where('review_status', '==', 'submitted'),
  );
  const outlets = queryManaged(context, 'outlets', where('is_archived', '==', false));

  const [
    reviewCount,
    [oldestVisit],
    farCount,
    pendingOutletCount,
    unassignedOutletCount,
    failedOrderCount,
    failedVisitCount,
  ] = await Promise.all([
    fetchCount(visits),
    fetchRecords(query(visits, orderBy('received_at'), limit(1))),
    fetchCount(query(visits, where('review_flags', 'array-contains', 'far_from_outlet'))),
    fetchCount(query(outlets, ...inRegion, where('status', '==', 'pending'))),
    scope.includesUnassignedOutlets
      ? fetchCount(
          query(
            outlets,
            where('region', '==', UNASSIGNED_REGION),
            where('status', '==', 'approved'),
          ),
        )
      : 0,
    scope.includesFailedExports
      ? fetchCount(queryManaged(context, 'orders', where('status', '==', 'export_failed')))
      : 0,
    scope.includesFailedExports
      ? fetchCount(queryManaged(context, 'visits', where('export_status', '==', 'export_failed')))
      : 0,
  ]);

  return {
    reviewCount,
    oldestReceivedAt: oldestVisit?.received_at ?? null,
    farCount,
    pendingOutletCount,
    unassignedOutletCount,
    failedOrderCount,
    failedVisitCount,
  };
}
