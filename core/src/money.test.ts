import { expect, test } from 'vitest';

import { getOrderTotalCents, parseCents, toDecimalText } from './money';

test.each([
  ['45.50', 4550],
  ['45,5', 4550],
  [' 7 ', 700],
  ['1.005', 101],
  ['1.0049', 100],
  ['9999999999.99', 999_999_999_999],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});

test.each(['', '-1', '1e3', '1.2.3', 'free', '10000000000'])('rejects %j as an amount', (text) => {
  expect(parseCents(text)).toBeNull();
});

test('sums quantity times unit price', () => {
  expect(
    getOrderTotalCents([
      { qty: 4, unit_price_cents: 4550 },
      { qty: 3, unit_price_cents: 10 },
    ]),
  ).toBe(18_230);
});

test('writes the largest amount without losing a digit', () => {
  expect(toDecimalText(999_999_999_999)).toBe('9999999999.99');
});
