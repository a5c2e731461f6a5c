import { DAY_MS } from '@shelfroute/core/days';

import { deleteOrphanedMediaItems, getMediaItems } from '../../database/mediaItems';
import { deleteSyncItems, listItemsSentBefore } from '../../database/syncItems';
import { deleteRemovedTasksBefore } from '../../database/tasks';
import { deleteProcessedVisitsBefore } from '../../database/visits';
import { deleteLocalFiles } from '../mediaFiles';
import { HISTORY_PERIOD_MS } from '../receiving/visitFeeds';
import type { UserContext } from '../userContext';

export const UPLOADED_FILE_RETENTION_DAYS = 7;

/** Deletes old copies of what the server already has. Unsent work is never deleted. */
export async function deleteExpiredData(context: UserContext): Promise<void> {
  const { database } = context;
  const retentionStart = Date.now() - UPLOADED_FILE_RETENTION_DAYS * DAY_MS;
  const expiredItems = await database.read((sql) => listItemsSentBefore(sql, retentionStart));
  const expiredIds = expiredItems.map((item) => item.id);
  await deleteLocalFiles(context, await database.read((sql) => getMediaItems(sql, expiredIds)));
  await database.write(['visits', 'tasks'], async (sql) => {
    await deleteSyncItems(sql, expiredIds);
    await deleteProcessedVisitsBefore(sql, Date.now() - HISTORY_PERIOD_MS);
    await deleteRemovedTasksBefore(sql, retentionStart);
    await deleteOrphanedMediaItems(sql);
  });
}
