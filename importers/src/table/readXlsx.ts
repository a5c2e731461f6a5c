import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { InputError } from '../errors';
import { SIGNIFICANT_DIGIT_COUNT } from '../limits';
import { prepareWorkbook } from './prepareWorkbook';
import { toTableRows } from './rows';
import type { Cell, Sheet } from './types';

/** The library returns the cell's wall-clock time as UTC, and a bare time as a day in 1899. */
function formatDateCell(date: Date): string {
  const isoText = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  const [day, time] = [isoText.slice(0, 10), isoText.slice(11, 19)];
  if (date.getUTCFullYear() < 1905) return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

function toCell(value: CellValue | null): Cell {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number') return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return String(value ?? '');
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(prepareWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: toTableRows(data.map((row) => row.map(toCell))),
    }));
  } catch (error) {
    throw error instanceof InputError ? error : new InputError('unsupported_format');
  }
}
