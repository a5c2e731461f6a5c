import type { Cell, TableRow } from './types';

function cleanCell(cell: Cell): Cell {
  if (typeof cell === 'number') return cell;
  return cell
    .normalize('NFC')
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]|[^\P{Cc}\s]/gu, '')
    .replace(/\r\n?/g, '\n')
    .trim();
}

export function getFilledCells({ cells }: TableRow): Cell[] {
  return cells.filter((cell) => cell !== '');
}

/** Numbers the rows, removes invisible characters and padding, and drops the empty rows. */
export function toTableRows(rows: Cell[][]): TableRow[] {
  return rows
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cleanCell) }))
    .filter((row) => getFilledCells(row).length > 0);
}
