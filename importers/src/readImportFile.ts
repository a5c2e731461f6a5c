import type { DateOptions } from './cells/dates';
import { type ReadError, toReadError, truncateValue } from './errors';
import {
  type ImportFields,
  type ImportKind,
  type ImportRecords,
  RECORD_FORMATS,
} from './kinds/formats';
import { readRecords, type ReadResult } from './readRecords';
import { readTable, type Table } from './table/readTable';
import type { ColumnMapping } from './table/types';

export interface ReadOptions<Kind extends ImportKind> extends DateOptions {
  kind: Kind;
  /** Replaces the recognised mapping. */
  mapping?: ColumnMapping<ImportFields[Kind]>;
}

export interface ImportColumn<Field extends string> {
  header: string;
  /** The first value in the column, or empty if it has none. */
  example: string;
  field: Field | null;
}

export interface ImportFile<Kind extends ImportKind> extends ReadResult<ImportRecords[Kind]> {
  /** Empty when the file could not be read as a table. */
  columns: ImportColumn<ImportFields[Kind]>[];
}

function listColumns<Field extends string>(
  { header, rows }: Table<Field>,
  mapping: ColumnMapping<Field>,
): ImportColumn<Field>[] {
  return header.row.cells.map((cell, index) => ({
    header: String(cell),
    example: truncateValue(
      rows.find(({ cells }) => (cells[index] ?? '') !== '')?.cells[index] ?? '',
    ),
    field: mapping[index] ?? null,
  }));
}

function getMappingErrors<Kind extends ImportKind>(
  { header }: Table<ImportFields[Kind]>,
  { kind, mapping }: ReadOptions<Kind>,
): ReadError[] {
  if (!mapping && header.conflicts.length > 0) {
    return header.conflicts.map((headers) => ({
      rowNumber: null,
      code: 'ambiguous_columns',
      parameters: { columns: headers.join(', ') },
    }));
  }
  return RECORD_FORMATS[kind].requiredFieldGroups
    .filter((fields) => !fields.some((field) => (mapping ?? header.mapping).includes(field)))
    .map((fields) => ({
      rowNumber: null,
      code: 'missing_column',
      parameters: { fields: fields.join(' / '), row: header.row.rowNumber },
    }));
}

function getSheetErrors({ sheetName, skippedSheetNames }: Table<string>): ReadError[] {
  return skippedSheetNames.map((skippedName) => ({
    rowNumber: null,
    code: 'sheet_skipped',
    parameters: { sheet: sheetName, skipped_sheet: skippedName },
  }));
}

/**
 * Reads a CSV or XLSX file. Faults are returned, not thrown: an invalid row is left out, and a file
 * that is malformed or lacks a required column has no records.
 */
export async function readImportFile<Kind extends ImportKind>(
  bytes: Uint8Array,
  options: ReadOptions<Kind>,
): Promise<ImportFile<Kind>> {
  const format = RECORD_FORMATS[options.kind];
  try {
    const table = await readTable(bytes, format.headersByField);
    const mapping = options.mapping ?? table.header.mapping;
    const columns = listColumns(table, mapping);
    const mappingErrors = getMappingErrors(table, options);
    if (mappingErrors.length > 0) return { columns, records: [], errors: mappingErrors };
    const { records, errors } = readRecords(table, mapping, format, options);
    return { columns, records, errors: [...getSheetErrors(table), ...errors] };
  } catch (error) {
    return { columns: [], records: [], errors: [toReadError(error, null)] };
  }
}
