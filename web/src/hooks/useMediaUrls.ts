import { callFunction } from '@shelfroute/client/callFunction';
import { createMediaDownloadUrlsContract } from '@shelfroute/core/callables/media';
import { MINUTE_MS } from '@shelfroute/core/days';
import { MAX_VISIT_MEDIA_COUNT } from '@shelfroute/core/records/visit';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { chunk } from 'es-toolkit';

import { useDependencies } from './useDependencies';

/** Half the lifetime of a signed URL. */
const URL_REUSE_MS = 30 * MINUTE_MS;

const ARRIVAL_POLL_INTERVAL_MS = 15_000;

/**
 * Polls while no file has arrived, as with a facade photo that follows its outlet. Once any has,
 * a poll would sign new URLs and reload the files on screen.
 */
export function getPollInterval(urls: Record<string, string> | undefined): number | false {
  return urls !== undefined && Object.keys(urls).length === 0 && ARRIVAL_POLL_INTERVAL_MS;
}

/** Returns signed download URLs by media id. A file that has not been uploaded has no entry. */
export function useMediaUrls(mediaIds: readonly string[]) {
  const { functions } = useDependencies();
  return useQuery({
    queryKey: ['mediaUrls', mediaIds],
    queryFn: async (): Promise<Record<string, string>> => {
      const responses = await Promise.all(
        chunk(mediaIds, MAX_VISIT_MEDIA_COUNT).map((media_ids) =>
          callFunction(functions, createMediaDownloadUrlsContract, { media_ids }),
        ),
      );
      return Object.fromEntries(responses.flatMap(({ urls }) => Object.entries(urls)));
    },
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => getPollInterval(state.data),
    staleTime: URL_REUSE_MS,
    gcTime: URL_REUSE_MS,
  });
}
