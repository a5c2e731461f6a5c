import type { Coordinates } from '@shelfroute/core/geo';
import type { OutletDetails } from '@shelfroute/core/records/outlet';
import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { getMediaItems } from '../database/mediaItems';
import {
  getOutlet,
  listNearbyOutlets,
  listOwnOutlets,
  OUTLET_PAGE_SIZE,
  searchOutlets,
} from '../database/outlets';
import { findDuplicateOutlets, saveCensusOutlet } from '../services/census';
import { listOutletHistory } from '../services/outletHistory';
import { useUserContext } from './sessionContexts';
import { getLocalQueryOptions, useLocalQuery } from './useLocalQuery';

/** Searches by name, address or code. `data` is every outlet loaded so far; `fetchNextPage` adds more. */
export function useOutletSearch(text: string) {
  const context = useUserContext();
  return useInfiniteQuery({
    ...getLocalQueryOptions(context, ['outletSearch', text], ['outlets', 'visits']),
    queryFn: ({ pageParam }) => context.database.read((sql) => searchOutlets(sql, text, pageParam)),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === OUTLET_PAGE_SIZE ? pages.length : null,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useNearbyOutlets(origin: Coordinates | null) {
  return useLocalQuery(
    ['nearbyOutlets', origin?.lat, origin?.lon],
    ['outlets', 'visits'],
    async (sql) => (origin ? listNearbyOutlets(sql, origin) : []),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

export function useOwnOutlets() {
  const { userId } = useUserContext();
  return useLocalQuery(['ownOutlets'], ['outlets'], (sql) => listOwnOutlets(sql, userId));
}

export function useOutlet(outletId: string) {
  return useLocalQuery(['outlet', outletId], ['outlets', 'visits'], (sql) =>
    getOutlet(sql, outletId),
  );
}

/** Returns the facade photo of an outlet that was added on this phone, or null. */
export function useFacadePhoto(mediaId: string | null) {
  return useLocalQuery(['facadePhoto', mediaId], ['outlets'], async (sql) => {
    const [photo] = await getMediaItems(sql, mediaId ? [mediaId] : []);
    return photo ?? null;
  });
}

/** Returns the worker's own finished visits, newest first. `useVisit` opens one of them. */
export function useOutletHistory(outletId: string) {
  return useLocalQuery(['outletHistory', outletId], ['outlets', 'visits'], (sql) =>
    listOutletHistory(sql, outletId),
  );
}

/** Returns a function that finds the approved outlets for the "Possible duplicate" prompt. */
export function useFindDuplicates() {
  const { database } = useUserContext();
  return (candidate: Pick<OutletDetails, 'name' | 'lat' | 'lon'>) =>
    database.read((sql) => findDuplicateOutlets(sql, candidate));
}

/** Resolves with the id of the new pending outlet. */
export function useSaveCensusOutlet() {
  const context = useUserContext();
  return useMutation({
    mutationFn: (details: OutletDetails) => saveCensusOutlet(context, details),
  });
}
