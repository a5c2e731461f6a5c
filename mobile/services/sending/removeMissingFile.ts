import { deleteMediaItems, getMediaItems } from '../../database/mediaItems';
import { deleteSyncItems } from '../../database/syncItems';
import { getLocalPath } from '../mediaFiles';
import type { UserContext } from '../userContext';

/** Removes a media item from the queue, unless its file exists. Its visit or outlet is unchanged. */
export async function removeMissingFile({ database, fileStore }: UserContext, mediaId: string) {
  const [item] = await database.read((sql) => getMediaItems(sql, [mediaId]));
  if (!item || (await fileStore.getUri(getLocalPath(item)))) return;
  await database.write(['queue', 'visits', 'outlets'], async (sql) => {
    await deleteSyncItems(sql, [mediaId]);
    // A reopened visit would otherwise reuse the item, and count it as a photo.
    await deleteMediaItems(sql, [mediaId]);
  });
}
