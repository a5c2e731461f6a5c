import { expect, test } from 'vitest';

import { findDecimalSeparator, parsePriceCents } from './numbers';

test.each([
  ['45.50', 4550],
  ['45,5', 4550],
  ['45', 4500],
  ['0,125', 13],
  ['1 289,90 руб.', 128_990],
  ['1\u00A0289', 128_900],
  ['$1,289.90', 128_990],
  ['1.289,90 €', 128_990],
  ['1,234,567', 123_456_700],
])('reads the price %s', (text, expectedCents) => {
  expect(parsePriceCents(text, null)).toBe(expectedCents);
});

test.each(['-5', '(5)', 'free', '45 50', '1.2.3', '$', '10000000000'])(
  'rejects the price %s',
  (text) => {
    expect(() => parsePriceCents(text, null)).toThrow('invalid_price');
  },
);

test('reports 1,234 when its column gives no evidence', () => {
  const separator = findDecimalSeparator(['1,234', '15']);

  expect(() => parsePriceCents('1,234', separator)).toThrow('ambiguous_number');
});

test.each([
  ['45.50', 123_400],
  ['45,50', 123],
])('reads 1,234 with the decimal separator of %s in its column', (otherPrice, expectedCents) => {
  expect(parsePriceCents('1,234', findDecimalSeparator(['1,234', otherPrice]))).toBe(expectedCents);
});
