import type { ReportColumn, ReportValue, ValueType } from '../reportColumn';

/** Bounds the browser's memory. At 5 or more columns, it is also within Excel's 1,048,576 rows. */
export const MAX_DOWNLOAD_CELL_COUNT = 5_000_000;

export interface SheetLayout {
  name: string;
  columns: { header: string; type: ValueType; width?: number }[];
}

export interface ReportSheet {
  layout: SheetLayout;
  rowCount: number;
  /** Returns the values of the rows from `startIndex` up to, but not including, `endIndex`. */
  getValues: (startIndex: number, endIndex: number) => ReportValue[][];
}

export function createSheet<Row>(
  name: string,
  rows: readonly Row[],
  columns: readonly ReportColumn<Row>[],
): ReportSheet {
  return {
    layout: { name, columns: columns.map(({ header, type, width }) => ({ header, type, width })) },
    rowCount: rows.length,
    getValues: (startIndex, endIndex) =>
      rows.slice(startIndex, endIndex).map((row) => columns.map(({ getValue }) => getValue(row))),
  };
}

export function countCells(sheets: readonly ReportSheet[]): number {
  return sheets.reduce((sum, { rowCount, layout }) => sum + rowCount * layout.columns.length, 0);
}
