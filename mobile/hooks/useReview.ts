import { fetchRecord, getReference, type ReadContext } from '@shelfroute/client/queries';
import { fetchStatistics, type StatisticsFilter } from '@shelfroute/client/statistics';
import { fetchVisitDetails } from '@shelfroute/client/visitDetails';
import {
  fetchVisitPage,
  type Queue,
  VISIT_PAGE_SIZE,
  type VisitCursor,
} from '@shelfroute/client/visitQueue';
import { MINUTE_MS } from '@shelfroute/core/days';
import { AppError } from '@shelfroute/core/errors';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useUserContext } from './sessionContexts';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useSession } from './useSession';
import { useIsOnline } from './useSync';

/** A query with these options refetches stale data when its screen or the network returns. */
function useServerQuery(key: unknown[]) {
  const { firestore } = useUserContext().firebase;
  const { user } = useSession();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const context: ReadContext = { firestore, user };
  return {
    context,
    options: {
      queryKey: [user.id, user.region, ...key],
      enabled: isOnline && isVisible,
      staleTime: MINUTE_MS,
    },
  };
}

/** `data` is every visit loaded so far; `fetchNextPage` adds more. */
export function useVisitQueue(queue: Queue) {
  const { context, options } = useServerQuery(['visitQueue', queue]);
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchVisitPage(context, queue, pageParam),
    initialPageParam: null as VisitCursor | null,
    getNextPageParam: (lastPage) => lastPage[VISIT_PAGE_SIZE - 1] ?? null,
    select: ({ pages }) => pages.flat(),
  });
}

export function useReviewVisit(visitId: string) {
  const { context, options } = useServerQuery(['reviewVisit', visitId]);
  return useQuery({
    ...options,
    async queryFn() {
      const visit = await fetchRecord(getReference(context.firestore, 'visits', visitId));
      if (!visit) throw new AppError('not_found', `visit ${visitId} does not exist`);
      return { visit, ...(await fetchVisitDetails(context, visit)) };
    },
  });
}

export function useStatistics(filter: StatisticsFilter) {
  const { context, options } = useServerQuery(['statistics', filter]);
  return useQuery({ ...options, queryFn: () => fetchStatistics(context, filter) });
}
