import { expect, test } from 'vitest';

import { createSheet, isWithinDownloadLimits, MAX_SHEET_ROW_COUNT } from './sheet';

const column = { key: 'value', header: 'Value', type: 'number', getValue: (row) => row };

test('returns the values of a range of rows', () => {
  expect(createSheet('Orders', [1, 2, 3, 4], [column]).getValues(1, 3)).toEqual([[2], [3]]);
});

test.each([
  ['accepts a sheet at both limits', MAX_SHEET_ROW_COUNT, 10, true],
  ['refuses too many rows', MAX_SHEET_ROW_COUNT + 1, 1, false],
  ['refuses too many cells', MAX_SHEET_ROW_COUNT, 11, false],
])('%s', (_title, rowCount, columnCount, expected) => {
  const sheet = createSheet('Orders', Array(rowCount), Array(columnCount).fill(column));

  expect(isWithinDownloadLimits([sheet])).toBe(expected);
});
