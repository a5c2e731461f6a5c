import { buildProduct } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { getStockRows } from './stockRows';

const juice = buildProduct({ id: 'juice', name: 'Juice' });
const tea = buildProduct({ id: 'tea', name: 'Tea' });

function buildLine({ id, name, sku }, quantity) {
  return { product_id: id, name, sku, quantity };
}

test('a product of the last count has no quantity until it is counted', () => {
  expect(getStockRows([], [juice])).toMatchObject([{ product: juice, quantity: null }]);
});

test('counting a product of the last count keeps its position', () => {
  const rows = getStockRows([buildLine(tea, 0)], [juice, tea]);

  expect(rows.map((row) => row.quantity)).toEqual([null, 0]);
});

test('a newly added product is listed first', () => {
  const rows = getStockRows([buildLine(tea, 3)], [juice]);

  expect(rows.map((row) => row.product.name)).toEqual(['Tea', 'Juice']);
});
