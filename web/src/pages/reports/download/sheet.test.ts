import { expect, test } from 'vitest';

import { countCells, createSheet } from './sheet';

const column = { key: 'value', header: 'Value', type: 'number', getValue: (row) => row };

test('returns the values of a range of rows', () => {
  expect(createSheet('Orders', [1, 2, 3, 4], [column]).getValues(1, 3)).toEqual([[2], [3]]);
});

test('counts the cells of all sheets', () => {
  const sheets = [
    createSheet('Orders', [1, 2], [column]),
    createSheet('Lines', [1, 2, 3], [column, column]),
  ];

  expect(countCells(sheets)).toBe(8);
});
