import type { DateOptions } from '../cells/dates';
import type { Cell, HeadersByField } from '../table/types';
import type { RowReader } from './rowReader';

interface RowContext<Field extends string> extends DateOptions {
  getColumnCells: (field: Field) => Cell[];
}

/** Describes how the rows of a table become records of one kind. */
export interface RecordFormat<Field extends string, Record> {
  headersByField: HeadersByField<Field>;
  /** At least one field of each group must have a column. */
  requiredFieldGroups: Field[][];
  /** The returned function throws an InputError for an invalid row. */
  createRowParser: (context: RowContext<Field>) => (row: RowReader<Field>) => Record;
  /** Two records with one key describe the same thing, so the later one is an error. */
  getKey: (record: Record) => string;
}
