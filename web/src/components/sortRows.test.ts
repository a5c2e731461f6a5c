import { expect, test } from 'vitest';

import { sortRows } from './sortRows';

test('orders the numbers inside text by value', () => {
  expect(sortRows(['Shop 10', 'Shop 9'], (name) => name, 'asc')).toEqual(['Shop 9', 'Shop 10']);
});

test.each([
  ['asc', [1, 2, null]],
  ['desc', [2, 1, null]],
] as const)('puts null last in %s order', (direction, expected) => {
  expect(sortRows([1, null, 2], (value) => value, direction)).toEqual(expected);
});
