import type { ImportReport } from '@shelfroute/core/records/import';
import type { ReadError } from '@shelfroute/importers/errors';
import type { NumberedRecord } from '@shelfroute/importers/readRecords';
import { chunk, orderBy } from 'es-toolkit';

export const IMPORT_TIMEOUT_MS = 120_000;

/** One idempotent request. The `index` of an error in its report refers to `rowNumbers`. */
interface ImportBatch {
  rowNumbers: number[];
  send: () => Promise<ImportReport>;
}

export interface ImportJob {
  batches: ImportBatch[];
  /** The rows that were left out before sending. */
  errors: ReadError[];
  /** Runs after the last batch. */
  finish?: () => Promise<unknown>;
}

export function createBatches<Record>(
  records: NumberedRecord<Record>[],
  batchSize: number,
  send: (records: Record[]) => Promise<ImportReport>,
): ImportBatch[] {
  return chunk(records, batchSize).map((batch) => ({
    rowNumbers: batch.map(({ rowNumber }) => rowNumber),
    send: () => send(batch.map(({ record }) => record)),
  }));
}

/** The server finds a batch of neighbouring keys with a single query. */
export function sortByKey<Record>(
  records: NumberedRecord<Record>[],
  getKey: (record: Record) => string,
): NumberedRecord<Record>[] {
  const keyedRecords = records.map((numbered) => ({ ...numbered, key: getKey(numbered.record) }));
  return orderBy(keyedRecords, ['key'], ['asc']);
}

export function countRows(batches: ImportBatch[]): number {
  return batches.reduce((rowCount, { rowNumbers }) => rowCount + rowNumbers.length, 0);
}
