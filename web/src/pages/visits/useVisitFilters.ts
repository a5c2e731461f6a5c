import { type Queue, QUEUES } from '@shelfroute/client/visitQueue';
import { REVIEW_FLAGS, type ReviewFlag } from '@shelfroute/core/records/visit';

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
