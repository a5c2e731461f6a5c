import type { DeviceMediaItem } from '@shelfroute/core/records/media';

import type { SqlExecutor } from '../types/sql';
import { JSON_LIST, selectRecords, upsertRows } from './rows';

export function saveMediaItems(sql: SqlExecutor, items: readonly DeviceMediaItem[]): Promise<void> {
  const rows = items.map((item) => ({
    id: item.id,
    task_id: item.task_id,
    record: JSON.stringify(item),
  }));
  return upsertRows(sql, 'media_items', rows);
}

/** Returns the known items among `ids`, in the order of `ids`. */
export function getMediaItems(sql: SqlExecutor, ids: readonly string[]) {
  return selectRecords<DeviceMediaItem>(
    sql,
    'SELECT record FROM json_each(?) JOIN media_items ON media_items.id = value ORDER BY key',
    [JSON.stringify(ids)],
  );
}

export async function setUploadState(
  sql: SqlExecutor,
  mediaId: string,
  uploadState: DeviceMediaItem['upload_state'],
): Promise<void> {
  await sql.run(
    `UPDATE media_items SET record = json_set(record, '$.upload_state', ?) WHERE id = ?`,
    [uploadState, mediaId],
  );
}

export async function deleteMediaItems(sql: SqlExecutor, ids: readonly string[]): Promise<void> {
  await sql.run(`DELETE FROM media_items WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/** Deletes the items of tasks whose visits are all gone. */
export async function deleteOrphanedMediaItems(sql: SqlExecutor): Promise<void> {
  await sql.run(
    `DELETE FROM media_items WHERE task_id NOT IN (SELECT task_id FROM visits)
       AND task_id IS NOT NULL AND id NOT IN (SELECT id FROM sync_items)`,
  );
}
