import { createMediaDownloadUrlsContract } from '@shelfroute/core/callables/media';
import type { MediaItem } from '@shelfroute/core/records/media';
import { ROLES, type User } from '@shelfroute/core/records/user';

import { hasAccess } from '../shared/access';
import { fetchRecordsById } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { getObjectStorage } from '../shared/objectStorage';

const DOWNLOAD_URL_LIFETIME_S = 60 * 60;

/** Mirrors the security rules. An unprocessed item has no region, so no regional manager sees it. */
function isVisibleTo(caller: User, item: MediaItem): boolean {
  if (item.owner_id === caller.id) return true;
  const scope = { org_id: item.org_id, region: 'region' in item ? item.region : null };
  return caller.role !== 'worker' && hasAccess(caller, scope);
}

export const createMediaDownloadUrls = defineCallable(
  createMediaDownloadUrlsContract,
  { roles: ROLES },
  async ({ media_ids }, caller) => {
    const urls: Record<string, string> = {};
    for (const item of (await fetchRecordsById('mediaItems', media_ids)).values()) {
      if (item.upload_state !== 'done' || !isVisibleTo(caller, item)) continue;
      const { id, storage_path } = item;
      urls[id] = await getObjectStorage().createDownloadUrl(storage_path, DOWNLOAD_URL_LIFETIME_S);
    }
    return { urls };
  },
);
