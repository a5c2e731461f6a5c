import { queryManaged } from '@shelfroute/client/queries';
import { limit, orderBy, type Query, query, where } from 'firebase/firestore';

import { useLiveQueries } from './useLiveQuery';
import { useSession } from './useSession';

/** Firestore cannot listen to a count, so this many documents at most are read to show one. */
const MAX_LIVE_COUNT = 99;

/** Returns the live total size of `queries` as text such as `14` or `99+`, or undefined for none. */
export function useLiveCount<Record>(queries: readonly Query<Record>[] | null): string | undefined {
  const limitedQueries = queries?.map((recordQuery) =>
    query(recordQuery, limit(MAX_LIVE_COUNT + 1)),
  );
  const count = useLiveQueries(limitedQueries ?? null).data?.length;
  if (!count) return undefined;
  return count > MAX_LIVE_COUNT ? `${MAX_LIVE_COUNT}+` : String(count);
}

/** Counts the visits and census outlets that await a decision. */
export function usePendingCounts() {
  const session = useSession();
  return {
    visits: useLiveCount([
      queryManaged(
        session,
        'visits',
        where('review_status', '==', 'submitted'),
        orderBy('received_at', 'desc'),
      ),
    ]),
    outlets: useLiveCount([
      queryManaged(
        session,
        'outlets',
        where('status', '==', 'pending'),
        where('is_archived', '==', false),
      ),
    ]),
  };
}
