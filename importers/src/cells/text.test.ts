import { expect, test } from 'vitest';

import { parseBarcode } from './text';

test.each([
  ['0884912129741', '0884912129741'],
  ['="0884912129741"', '0884912129741'],
  ['4 601234 567890', '4601234567890'],
  ['4601234567890.0', '4601234567890'],
  ['AB-12E5', 'AB-12E5'],
])('reads the barcode %s', (text, expected) => {
  expect(parseBarcode(text)).toBe(expected);
});

test.each(['4.60123E+12', '4,60123E+12', '5E+12', 1.23456789012345e17])(
  'reports the rounded barcode %s',
  (cell) => {
    expect(() => parseBarcode(cell)).toThrow('digits_lost');
  },
);

test('does not join two barcodes', () => {
  expect(() => parseBarcode('4601234567890 4601234567891')).toThrow('several_barcodes');
});
