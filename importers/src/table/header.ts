import { toSearchText } from '@shelfroute/core/search';
import { maxBy } from 'es-toolkit';

import { getFilledCells } from './rows';
import type { Cell, ColumnMapping, HeadersByField, TableRow } from './types';

/** The header is searched for in this many leading rows; those above it are titles. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export interface Header<Field extends string> {
  row: TableRow;
  mapping: ColumnMapping<Field>;
  /** The number of fields that at least one column matches. */
  fieldCount: number;
  /** The headers of columns that match one field equally well. None of them is mapped. */
  conflicts: Cell[][];
}

export function toLookupKey(text: Cell): string {
  return toSearchText(String(text)).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Removes a trailing unit or remark, as in `Price (EUR)` and `Цена, руб.`. */
function removeSuffix(header: Cell): string {
  return String(header).replace(/\s*(?:[([][^]*|,\s*[^\s,;|]{1,4}|\s(?:руб\.?|rub|usd|eur))$/i, '');
}

function findColumnIndexes(cells: Cell[], headers: string[], excludedPattern?: RegExp): number[] {
  const keys = headers.map(toLookupKey);
  return cells.flatMap((cell, index) =>
    keys.includes(toLookupKey(removeSuffix(cell))) && !excludedPattern?.test(String(cell))
      ? [index]
      : [],
  );
}

function matchHeader<Field extends string>(
  row: TableRow,
  headersByField: HeadersByField<Field>,
): Header<Field> {
  const header: Header<Field> = {
    row,
    mapping: row.cells.map(() => null),
    fieldCount: 0,
    conflicts: [],
  };
  for (const field of Object.keys(headersByField) as Field[]) {
    const { headers, fallbackHeaders = [], excludedPattern } = headersByField[field];
    const primaryIndexes = findColumnIndexes(row.cells, [field, ...headers], excludedPattern);
    const indexes =
      primaryIndexes.length > 0
        ? primaryIndexes
        : findColumnIndexes(row.cells, fallbackHeaders, excludedPattern);
    if (indexes[0] === undefined) continue;
    header.fieldCount += 1;
    if (indexes.length === 1) header.mapping[indexes[0]] = field;
    else header.conflicts.push(row.cells.filter((_, index) => indexes.includes(index)));
  }
  return header;
}

/** Returns the row that names the most fields, or the first widest row if none names enough. */
export function findHeader<Field extends string>(
  rows: TableRow[],
  headersByField: HeadersByField<Field>,
): Header<Field> | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => matchHeader(row, headersByField));
  // One match among several cells may be a data value, such as the outlet type `Shop`.
  const matches = candidates.filter(
    ({ row, fieldCount }) => fieldCount >= Math.min(2, getFilledCells(row).length),
  );
  return (
    maxBy(matches, ({ fieldCount }) => fieldCount) ??
    maxBy(candidates, ({ row }) => getFilledCells(row).length)
  );
}
