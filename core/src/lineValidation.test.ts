import { buildDeviceOrder } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { validateOrder, validateStockCount } from './lineValidation';

const ORDER = buildDeviceOrder();

test('accepts an order whose total matches its lines', () => {
  expect(validateOrder(ORDER)).toEqual({
    lines: ORDER.lines,
    totalCents: 18_200,
    hasMismatch: false,
  });
});

test.each([
  { qty: -1 },
  { qty: 1.5 },
  { qty: 100_000 },
  { unit_price_cents: '1' },
  { product_id: '__id__' },
])('drops and reports an order line with %o', (fields) => {
  const order = { ...ORDER, lines: [...ORDER.lines, { ...ORDER.lines[0], ...fields }] };

  expect(validateOrder(order)).toEqual({
    lines: ORDER.lines,
    totalCents: 18_200,
    hasMismatch: true,
  });
});

test('drops and reports a stock line that is not an object', () => {
  expect(validateStockCount({ lines: [null] })).toEqual({ lines: [], hasMismatch: true });
});
