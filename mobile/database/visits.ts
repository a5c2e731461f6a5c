import type { LocalVisit } from '../types/records';
import type { SqlExecutor } from '../types/sql';
import { JSON_LIST, selectNumber, selectRecord, selectRecords } from './rows';

/** Adds `visit` as the latest one of its task. `sequence` does not depend on the device clock. */
export async function insertVisit(sql: SqlExecutor, visit: LocalVisit): Promise<void> {
  await sql.run(
    `INSERT INTO visits (id, task_id, outlet_id, sequence, record)
     SELECT ?1, ?2, ?3, coalesce(max(sequence), 0) + 1, ''
     FROM visits WHERE task_id = ?2 AND sequence > 0`,
    [visit.id, visit.task_id, visit.outlet_id],
  );
  await updateVisit(sql, visit);
}

export async function updateVisit(sql: SqlExecutor, visit: LocalVisit): Promise<void> {
  await sql.run('UPDATE visits SET finished_at = ?, review = ?, record = ? WHERE id = ?', [
    visit.finished_at,
    visit.review && JSON.stringify(visit.review),
    JSON.stringify(visit),
    visit.id,
  ]);
}

/** Adds a visit from the server. It never displaces unprocessed local work as its task's latest. */
export async function insertReceivedVisit(sql: SqlExecutor, visit: LocalVisit, receivedAt: number) {
  await insertVisit(sql, visit);
  // Negative, so below every visit started on this phone, and increasing with `receivedAt`.
  await sql.run('UPDATE visits SET sequence = ? WHERE id = ?', [
    receivedAt - Number.MAX_SAFE_INTEGER,
    visit.id,
  ]);
}

export function getVisit(sql: SqlExecutor, visitId: string) {
  return selectRecord<LocalVisit>(sql, 'SELECT record FROM visits WHERE id = ?', [visitId]);
}

export function listOpenVisits(sql: SqlExecutor) {
  return selectRecords<LocalVisit>(
    sql,
    'SELECT record FROM visits WHERE finished_at IS NULL ORDER BY rowid DESC',
  );
}

export async function countOpenVisits(sql: SqlExecutor): Promise<number> {
  const query = 'SELECT count(*) AS value FROM visits WHERE finished_at IS NULL';
  return (await selectNumber(sql, query)) ?? 0;
}

/** Returns the finished visits to any of `outletIds`, newest first. */
export function listFinishedVisits(sql: SqlExecutor, outletIds: readonly string[]) {
  return selectRecords<LocalVisit>(
    sql,
    `SELECT record FROM visits WHERE outlet_id IN ${JSON_LIST} AND finished_at IS NOT NULL
     ORDER BY finished_at DESC`,
    [JSON.stringify(outletIds)],
  );
}

/** Deletes only visits that the server has processed and that have no sync item left. */
export async function deleteProcessedVisitsBefore(sql: SqlExecutor, finishedAt: number) {
  await sql.run(
    `DELETE FROM visits WHERE finished_at < ? AND review IS NOT NULL
       AND id NOT IN (SELECT id FROM sync_items UNION SELECT coalesce(depends_on_id, '') FROM sync_items)`,
    [finishedAt],
  );
}

export async function deleteVisit(sql: SqlExecutor, visitId: string): Promise<void> {
  await sql.run('DELETE FROM visits WHERE id = ?', [visitId]);
}
