/** A number comes only from a numeric XLSX cell. An XLSX date becomes ISO text with no offset. */
export type Cell = string | number;

export interface TableRow {
  /** The row as a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: Cell[];
}

/** The non-empty rows of a CSV file or of one XLSX sheet. */
export interface Sheet {
  name: string;
  rows: TableRow[];
}

/** The headers by which a field is recognised. Case, spaces and punctuation are ignored. */
interface FieldHeaders {
  headers: string[];
  /** Used only when no column has one of `headers`. */
  fallbackHeaders?: string[];
  /** Rules out a header by its remark, which matching otherwise ignores. */
  excludedPattern?: RegExp;
}

export type HeadersByField<Field extends string = string> = Record<Field, FieldHeaders>;

/** The field of each column, by column index; null for a column that is ignored. */
export type ColumnMapping<Field extends string = string> = (Field | null)[];
