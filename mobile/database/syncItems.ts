import type { ErrorCode } from '@shelfroute/core/errors';
import type { DeviceMediaItem } from '@shelfroute/core/records/media';

import type { SyncItem } from '../types/records';
import type { SqlExecutor } from '../types/sql';
import { JSON_LIST, selectNumber, upsertRows } from './rows';

/** Records and files are sent through separate pools. */
export type Pool = 'records' | 'files';
type ItemRevision = Pick<SyncItem, 'id' | 'revision'>;

const RECORD_PRIORITY = 0;
const MEDIA_PRIORITIES = { photo: 1, audio: 2, video: 3 };

/** Queues a visit or an outlet, replacing the item of an earlier revision. */
export function queueRecord(
  sql: SqlExecutor,
  item: Pick<SyncItem, 'id' | 'entity' | 'revision' | 'depends_on_id'>,
): Promise<void> {
  return upsertRows(sql, 'sync_items', [
    { ...item, priority: RECORD_PRIORITY, queued_at: Date.now() },
  ]);
}

export function queueMediaItems(sql: SqlExecutor, items: readonly DeviceMediaItem[]) {
  const rows = items.map((item) => ({
    id: item.id,
    entity: 'media',
    revision: 1,
    depends_on_id: item.visit_id ?? item.outlet_id,
    priority: MEDIA_PRIORITIES[item.kind],
    queued_at: Date.now(),
  }));
  return upsertRows(sql, 'sync_items', rows);
}

/** Returns the items of `pool` whose backoff is over and whose dependency is on the server. */
export function listDueItems(sql: SqlExecutor, pool: Pool, excludedIds: string[], limit: number) {
  return sql.getAll<SyncItem>(
    `SELECT * FROM sync_items AS item
     WHERE state != 'sent' AND priority ${pool === 'records' ? '=' : '>'} ${RECORD_PRIORITY}
       AND next_attempt_at <= ? AND id NOT IN ${JSON_LIST}
       AND NOT EXISTS (SELECT 1 FROM sync_items WHERE id = item.depends_on_id AND state != 'sent')
     ORDER BY priority, queued_at LIMIT ?`,
    [Date.now(), JSON.stringify(excludedIds), limit],
  );
}

export function getNextAttemptTime(sql: SqlExecutor, after: number): Promise<number | null> {
  return selectNumber(
    sql,
    `SELECT min(next_attempt_at) AS value FROM sync_items
     WHERE state != 'sent' AND next_attempt_at > ?`,
    [after],
  );
}

/** Returns null when the item has since been queued again with another revision. */
export async function getItemAtRevision(sql: SqlExecutor, { id, revision }: ItemRevision) {
  const [item] = await sql.getAll<SyncItem>(
    'SELECT * FROM sync_items WHERE id = ? AND revision = ?',
    [id, revision],
  );
  return item ?? null;
}

export async function markSent(sql: SqlExecutor, id: string): Promise<void> {
  await sql.run(
    `UPDATE sync_items SET state = 'sent', last_error = NULL, next_attempt_at = NULL, sent_at = ?
     WHERE id = ?`,
    [Date.now(), id],
  );
}

/** With no `nextAttemptAt`, the item is failed and waits for `makeUnsentItemsDue`. */
export async function markUnsuccessful(
  sql: SqlExecutor,
  id: string,
  errorCode: ErrorCode,
  nextAttemptAt: number | null,
): Promise<void> {
  await sql.run(
    `UPDATE sync_items SET state = ?, attempt = attempt + 1, last_error = ?, next_attempt_at = ?
     WHERE id = ?`,
    [nextAttemptAt === null ? 'failed' : 'pending', errorCode, nextAttemptAt, id],
  );
}

/** Restarts the backoff of every unsent item, failed ones included. */
export async function makeUnsentItemsDue(sql: SqlExecutor): Promise<void> {
  await sql.run(`UPDATE sync_items SET attempt = 0, next_attempt_at = 0 WHERE state != 'sent'`);
}

export async function countUnsentItems(sql: SqlExecutor): Promise<number> {
  const query = `SELECT count(*) AS value FROM sync_items WHERE state != 'sent'`;
  return (await selectNumber(sql, query)) ?? 0;
}

export function listItemsSentBefore(sql: SqlExecutor, sentAt: number) {
  return sql.getAll<SyncItem>(`SELECT * FROM sync_items WHERE state = 'sent' AND sent_at < ?`, [
    sentAt,
  ]);
}

export async function deleteSyncItems(sql: SqlExecutor, ids: readonly string[]): Promise<void> {
  await sql.run(`DELETE FROM sync_items WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}
