import type { ReportColumn, ReportValue, ValueType } from '../reportColumn';

/** Keeps the workbook within a browser's memory. */
export const MAX_DOWNLOAD_CELL_COUNT = 10_000_000;
/** Excel opens at most 1,048,576 rows of a sheet. */
export const MAX_SHEET_ROW_COUNT = 1_000_000;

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

export function isWithinDownloadLimits(sheets: readonly ReportSheet[]): boolean {
  const cellCount = sheets.reduce(
    (sum, { rowCount, layout }) => sum + rowCount * layout.columns.length,
    0,
  );
  return (
    cellCount <= MAX_DOWNLOAD_CELL_COUNT &&
    sheets.every(({ rowCount }) => rowCount <= MAX_SHEET_ROW_COUNT)
  );
}
