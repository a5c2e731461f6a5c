import { MINUTE_MS } from '@shelfroute/core/days';
import type { DeviceMediaItem } from '@shelfroute/core/records/media';
import { useQuery } from '@tanstack/react-query';

import { getMediaUri } from '../services/mediaFiles';
import { useUserContext } from './sessionContexts';

/** Shorter than the lifetime of a signed URL. */
const URI_CACHE_TIME_MS = 2 * MINUTE_MS;

/** Returns the local file of `item`, or a signed URL, which needs the network, once that is gone. */
export function useMediaUri(item: Pick<DeviceMediaItem, 'id' | 'owner_id' | 'content_type'>) {
  const context = useUserContext();
  return useQuery({
    queryKey: [context.userId, 'mediaUri', item.id],
    queryFn: () => getMediaUri(context, item),
    staleTime: URI_CACHE_TIME_MS,
    gcTime: URI_CACHE_TIME_MS,
  });
}
