import { queryManaged, type ReadContext, whereIfSet } from '@shelfroute/client/queries';
import { type Queue, QUEUES, whereInQueue } from '@shelfroute/client/visitQueue';
import { REVIEW_FLAGS, type ReviewFlag } from '@shelfroute/core/records/visit';
import { where } from 'firebase/firestore';

import { getRegionFilter } from '../../hooks/regionFilter';
import { useSession } from '../../hooks/useSession';
import { useUrlParameters } from '../../hooks/useUrlParameters';

export interface VisitFilters {
  queue: Queue;
  region: string | null;
  workerId: string | null;
  outletId: string | null;
  flag: ReviewFlag | null;
}

/** Reads the filters from the URL. An outlet's history opens on all of its visits. */
export function useVisitFilters(): VisitFilters {
  const { user } = useSession();
  const [{ queue, region, worker, outlet, flag }] = useUrlParameters();
  return {
    queue: QUEUES.find((name) => name === queue) ?? (outlet ? 'all' : 'review'),
    region: getRegionFilter(user, region),
    workerId: worker ?? null,
    outletId: outlet ?? null,
    flag: REVIEW_FLAGS.find((name) => name === flag) ?? null,
  };
}

export function countActiveFilters({ region, workerId, outletId, flag }: VisitFilters): number {
  return [region, workerId, outletId, flag].filter(Boolean).length;
}

/** `outletIds` replaces `filters.outletId` with that outlet and those merged into it. */
export function queryVisits(
  context: ReadContext,
  filters: VisitFilters,
  outletIds: readonly string[],
) {
  const { queue, region, workerId, flag } = filters;
  return queryManaged(
    context,
    'visits',
    ...whereInQueue(queue),
    ...whereIfSet('region', region),
    ...whereIfSet('owner_id', workerId),
    ...(flag ? [where('review_flags', 'array-contains', flag)] : []),
    ...(outletIds.length > 0 ? [where('outlet_id', 'in', outletIds)] : []),
  );
}
