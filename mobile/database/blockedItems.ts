import type { SqlExecutor } from '../types/sql';
import { selectNumber } from './rows';

/** The sync items that the server refused, and the unsent ones that depend on them. */
export const BLOCKED_ITEM_IDS = `(
  WITH RECURSIVE blocked (id) AS (
    SELECT id FROM sync_items WHERE state = 'failed' AND last_error != 'file_missing'
    UNION
    SELECT sync_items.id FROM sync_items JOIN blocked ON depends_on_id = blocked.id
    WHERE state != 'sent'
  )
  SELECT id FROM blocked
)`;

export async function dismissBlockedItems(sql: SqlExecutor): Promise<void> {
  await sql.run(`UPDATE sync_items SET is_dismissed = 1 WHERE id IN ${BLOCKED_ITEM_IDS}`);
}

/** Returns to the badge the items that were waiting for the item `id`. */
export async function restoreDependentItems(sql: SqlExecutor, id: string): Promise<void> {
  await sql.run('UPDATE sync_items SET is_dismissed = 0 WHERE depends_on_id = ?', [id]);
}

export async function countDismissedItems(sql: SqlExecutor): Promise<number> {
  const query = `SELECT count(*) AS value FROM sync_items WHERE state != 'sent' AND is_dismissed`;
  return (await selectNumber(sql, query)) ?? 0;
}
