import type { SqlExecutor, SqlValue } from '../types/sql';

/** Expands one parameter, a JSON array, into a list: `id IN ${JSON_LIST}`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

const MAX_ROWS_PER_STATEMENT = 1000;
/** OFFSET prevents SQLite from inlining the subquery, which would render `value` for each column. */
const JSON_ROWS = '(SELECT value FROM json_each(?) LIMIT -1 OFFSET 0)';

/** Inserts or replaces `rows`, which share their keys. Each statement binds many rows as JSON. */
export async function upsertRows(
  sql: SqlExecutor,
  table: string,
  rows: readonly Record<string, SqlValue | boolean>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map((_, index) => `value ->> ${index}`);
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    await sql.run(
      `INSERT OR REPLACE INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM ${JSON_ROWS}`,
      [JSON.stringify(chunk.map((row) => Object.values(row)))],
    );
  }
}

/** Runs a query that selects a `record` column, and parses it. */
export async function selectRecords<Record>(
  sql: SqlExecutor,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Record[]> {
  const rows = await sql.getAll<{ record: string }>(query, parameters);
  return rows.map((row) => JSON.parse(row.record) as Record);
}

export async function selectRecord<Record>(
  sql: SqlExecutor,
  query: string,
  parameters: SqlValue[],
): Promise<Record | null> {
  const [record] = await selectRecords<Record>(sql, query, parameters);
  return record ?? null;
}

/** Runs a query that selects one number as `value`. */
export async function selectNumber(
  sql: SqlExecutor,
  query: string,
  parameters: SqlValue[] = [],
): Promise<number | null> {
  const [row] = await sql.getAll<{ value: number | null }>(query, parameters);
  return row?.value ?? null;
}

/** Returns those of `ids` that `table` has no row for, without duplicates. */
export async function findMissingIds(sql: SqlExecutor, table: string, ids: readonly string[]) {
  const rows = await sql.getAll<{ value: string }>(
    `SELECT DISTINCT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM ${table})`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => row.value);
}

/** Returns an `AND` condition for each of `terms`, which the caller binds in order. */
export function getSearchConditions(terms: readonly string[]): string {
  return terms.map(() => 'AND instr(search_text, ?)').join(' ');
}
