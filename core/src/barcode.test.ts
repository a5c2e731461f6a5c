import { expect, test } from 'vitest';

import { getBarcodeKey } from './barcode';

test('ignores leading zeros of a numeric code', () => {
  expect(getBarcodeKey('0884912129741')).toBe(getBarcodeKey('884912129741'));
});

test('keeps leading zeros of an alphanumeric code', () => {
  expect(getBarcodeKey('00AB1')).not.toBe(getBarcodeKey('AB1'));
});
