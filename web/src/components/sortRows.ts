import { compareText } from '../directories/namedRecords';

export type SortValue = string | number | null;

/** Returns a sorted copy of `rows`. Null values come last in both directions. */
export function sortRows<Row>(
  rows: readonly Row[],
  getSortValue: (row: Row) => SortValue,
  direction: 'asc' | 'desc',
): Row[] {
  const sign = direction === 'asc' ? 1 : -1;
  return rows
    .map((row) => ({ row, value: getSortValue(row) }))
    .sort(({ value: first }, { value: second }) => {
      if (first === null || second === null)
        return Number(first === null) - Number(second === null);
      if (typeof first === 'number' && typeof second === 'number') return sign * (first - second);
      return sign * compareText(String(first), String(second));
    })
    .map(({ row }) => row);
}
