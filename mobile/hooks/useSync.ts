import { DAY_MS } from '@shelfroute/core/days';
import { useMutation } from '@tanstack/react-query';

import { countDismissedItems, dismissBlockedItems } from '../database/blockedItems';
import { getSetting } from '../database/settings';
import { listSyncGroups } from '../database/syncGroups';
import { countUnsentItems } from '../database/syncItems';
import { removeMissingFile } from '../services/sending/removeMissingFile';
import { getUnsentWork } from '../services/session/userData';
import { useAppSelector } from '../store/hooks';
import { useSignedIn, useUserContext } from './sessionContexts';
import { useLocalQuery } from './useLocalQuery';

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connectivity.isOnline);
}

export function useUnsentWork() {
  return useLocalQuery(['unsentWork'], ['queue', 'visits', 'census'], getUnsentWork);
}

/** Splits the unsent items into those that the sync badge counts and the dismissed ones. */
export function useBadgeCounts() {
  return useLocalQuery(['badgeCounts'], ['queue'], async (sql) => {
    const dismissedCount = await countDismissedItems(sql);
    return { waitingCount: (await countUnsentItems(sql)) - dismissedCount, dismissedCount };
  });
}

export function useDismissBlockedItems() {
  const { database } = useUserContext();
  return useMutation({ mutationFn: () => database.write(['queue'], dismissBlockedItems) });
}

export function useRemoveMissingFile() {
  const context = useUserContext();
  return useMutation({ mutationFn: (mediaId: string) => removeMissingFile(context, mediaId) });
}

/** Returns the unsent items and those sent in the last 24 hours. */
export function useSyncGroups() {
  return useLocalQuery(['syncGroups'], ['queue'], (sql) =>
    listSyncGroups(sql, Date.now() - DAY_MS),
  );
}

export function useLastSyncTime() {
  return useLocalQuery(['lastSyncTime'], ['queue', 'cursors'], (sql) =>
    getSetting(sql, 'last_sync_at'),
  );
}

/** Sends the queue at once. It fails when the server does not answer. */
export function useRefresh() {
  const { session } = useSignedIn();
  return useMutation({ mutationFn: () => session.refresh() });
}

/** Tells "nothing there" from "not downloaded yet". `errorCode` is why a download is waiting. */
export function useLoadStatus() {
  const { data } = useLocalQuery(['loadStatus'], ['cursors'], async (sql) => ({
    hasTasks: (await getSetting(sql, 'has_tasks')) !== null,
    hasOutlets: (await getSetting(sql, 'region_outlets_cursor')) !== null,
    hasCatalogue: (await getSetting(sql, 'products_cursor')) !== null,
  }));
  const catalogueProgress = useAppSelector((state) => state.transfer.catalogueProgress);
  const errorCode = useAppSelector(
    (state) => Object.values(state.transfer.errorsByFeed)[0] ?? null,
  );
  return {
    hasTasks: false,
    hasOutlets: false,
    hasCatalogue: false,
    ...data,
    catalogueProgress,
    errorCode,
  };
}
