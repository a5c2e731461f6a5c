import { DAY_MS, getDay, getTimeOfDay } from '@shelfroute/core/days';
import { memoize } from 'es-toolkit';
import writeXlsxFile, { type Cell } from 'write-excel-file/browser';

import type { ReportValue, ValueType } from '../reportColumn';
import type { SheetLayout } from './sheet';

const UNIX_EPOCH_SERIAL_DATE = 25_569;
const CHARACTER_WIDTH_PX = 7;
const DEFAULT_COLUMN_WIDTH_PX = 210;

export interface SheetContent {
  layout: SheetLayout;
  rows: ReportValue[][];
}

/** Returns a spreadsheet date: a fractional number of days, which has no time zone of its own. */
function toSerialDate(instant: number, timeZone: string): number {
  const localMs = Date.parse(`${getDay(instant, timeZone)}T${getTimeOfDay(instant, timeZone)}Z`);
  // Without the half millisecond, a reader that truncates the fraction can show the minute before.
  return UNIX_EPOCH_SERIAL_DATE + (localMs + 0.5) / DAY_MS;
}

/** Returns an XLSX file with dates in `timeZone`. A string is always a text cell, never a formula. */
export function writeWorkbook(sheets: readonly SheetContent[], timeZone: string): Promise<Blob> {
  const toDateCell = memoize((instant: number): Cell => ({
    value: toSerialDate(instant, timeZone),
    format: 'yyyy-mm-dd hh:mm',
  }));

  function toCell(value: ReportValue, type: ValueType): Cell {
    if (typeof value !== 'number') return value;
    if (type === 'instant') return toDateCell(value);
    if (type === 'money') return { value: value / 100, format: '#,##0.00' };
    return type === 'fraction' ? { value, format: '0%' } : value;
  }

  return writeXlsxFile(
    sheets.map(({ layout: { name, columns }, rows }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH_PX }) => ({
        width: Math.round(width / CHARACTER_WIDTH_PX),
      })),
      data: [
        columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold', wrap: true })),
        ...rows.map((values) =>
          columns.map(({ type }, index) => toCell(values[index] ?? null, type)),
        ),
      ],
    })),
  ).toBlob();
}
