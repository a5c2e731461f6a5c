import { maxBy } from 'es-toolkit';

import { InputError } from '../errors';
import { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB, MAX_ROW_COUNT } from '../limits';
import { findHeader, type Header } from './header';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import type { HeadersByField, TableRow } from './types';

export interface Table<Field extends string> {
  sheetName: string;
  header: Header<Field>;
  /** The rows below the header, without repetitions of it. */
  rows: TableRow[];
  /** Other sheets whose headers match as many fields. */
  skippedSheetNames: string[];
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Reads CSV or XLSX, told apart by content. Of several sheets, reads the best match. */
export async function readTable<Field extends string>(
  bytes: Uint8Array,
  headersByField: HeadersByField<Field>,
): Promise<Table<Field>> {
  if (bytes.length > MAX_FILE_SIZE_BYTES)
    throw new InputError('file_too_large', { max_size_mb: MAX_FILE_SIZE_MB });
  const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const sheets = isZip ? await readXlsx(bytes) : [readCsv(bytes, headersByField)];

  const tables = sheets.flatMap(({ name, rows }) => {
    const header = findHeader(rows, headersByField);
    if (!header) return [];
    const headerText = header.row.cells.join('\t');
    const bodyRows = rows.filter(
      (row) => row.rowNumber > header.row.rowNumber && row.cells.join('\t') !== headerText,
    );
    return bodyRows.length > 0 ? [{ sheetName: name, header, rows: bodyRows }] : [];
  });
  const table = maxBy(tables, ({ header }) => header.fieldCount);
  if (!table) throw new InputError('no_rows');
  if (table.rows.length > MAX_ROW_COUNT)
    throw new InputError('too_many_rows', { max_row_count: MAX_ROW_COUNT });

  const skippedSheetNames = tables
    .filter((other) => other !== table && other.header.fieldCount === table.header.fieldCount)
    .map(({ sheetName }) => sheetName);
  return { ...table, skippedSheetNames };
}
