import type { DateOptions } from './cells/dates';
import { isAmount } from './cells/numbers';
import { InputError, type ReadError, toReadError, truncateValue } from './errors';
import { RowReader } from './kinds/rowReader';
import type { RecordFormat } from './kinds/types';
import type { Table } from './table/readTable';
import { getFilledCells } from './table/rows';
import type { ColumnMapping, TableRow } from './table/types';

export interface NumberedRecord<Record> {
  rowNumber: number;
  record: Record;
}

export interface ReadResult<Record> {
  records: NumberedRecord<Record>[];
  errors: ReadError[];
}

const TOTAL_LABEL =
  /^(?:(?:grand |sub)?totals?|sum|итого?|всего|итого .*|всего (?:по|наименований|позиций) .*):?$/i;
const MIN_NUMBERED_COLUMN_COUNT = 3;

function isFigure(text: string): boolean {
  return /^[\d\s.,-]+$/.test(text) || isAmount(text);
}

/** Whether the row is a total label followed by figures only. An outlet may be called Total. */
function isTotalRow(row: TableRow): boolean {
  const [label, ...figures] = getFilledCells(row).map(String);
  return TOTAL_LABEL.test(label ?? '') && figures.every(isFigure);
}

/** Whether the row is `1 2 3 …`, which Russian forms print below their header. */
function isColumnNumbersRow(row: TableRow): boolean {
  const cells = getFilledCells(row);
  return (
    cells.length >= MIN_NUMBERED_COLUMN_COUNT &&
    cells.every((cell, index) => String(cell) === String(index + 1))
  );
}

function checkRowShape(row: TableRow, columnCount: number): void {
  // An unquoted delimiter shifts every later value into the wrong column.
  const extraCell = row.cells.slice(columnCount).find((cell) => cell !== '');
  if (extraCell !== undefined)
    throw new InputError('too_many_cells', { value: truncateValue(extraCell) });
  if (isTotalRow(row)) throw new InputError('total_row');
  if (isColumnNumbersRow(row)) throw new InputError('column_numbers_row');
}

/** Converts each row of `table` to a record or to an error that states its first fault. */
export function readRecords<Field extends string, Record>(
  { header, rows }: Table<Field>,
  mapping: ColumnMapping<Field>,
  format: RecordFormat<Field, Record>,
  dateOptions: DateOptions,
): ReadResult<Record> {
  const parseRow = format.createRowParser({
    ...dateOptions,
    getColumnCells: (field) => rows.map(({ cells }) => cells[mapping.indexOf(field)] ?? ''),
  });
  const result: ReadResult<Record> = { records: [], errors: [] };
  const rowNumbersByKey = new Map<string, number>();

  for (const row of rows) {
    try {
      checkRowShape(row, header.row.cells.length);
      const record = parseRow(new RowReader(header.row.cells, mapping, row.cells));
      const key = format.getKey(record);
      const firstRowNumber = rowNumbersByKey.get(key);
      if (firstRowNumber)
        throw new InputError('duplicate_row', {
          first_row: firstRowNumber,
          value: truncateValue(getFilledCells(row).slice(0, 2).join(', ')),
        });
      rowNumbersByKey.set(key, row.rowNumber);
      result.records.push({ rowNumber: row.rowNumber, record });
    } catch (error) {
      result.errors.push(toReadError(error, row.rowNumber));
    }
  }
  return result;
}
