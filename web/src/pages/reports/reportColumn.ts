import type { ReactNode } from 'react';

/** A `money` value is in cents, and an `instant` in epoch milliseconds. */
export type ValueType = 'text' | 'number' | 'money' | 'instant' | 'fraction';
export type ReportValue = string | number | null;

/** One definition serves the table on screen and the sheet in the download. */
export interface ReportColumn<Row> {
  key: string;
  header: string;
  type: ValueType;
  getValue: (row: Row) => ReportValue;
  /** In pixels. */
  width?: number;
  /** Replaces the formatted value on screen. */
  render?: (row: Row) => ReactNode;
  /** The value can still be searched for on screen. */
  isDownloadOnly?: boolean;
}
