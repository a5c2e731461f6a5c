import type { Product } from '@shelfroute/core/records/product';
import { buildOutlet, buildProduct } from '@shelfroute/dev/testing/builders';
import { createOfflinePhone } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import { getOutlet, saveOutlets } from '../database/outlets';
import { saveProducts } from '../database/products';
import { getLastOrder, getLastStockCount, listOutletHistory } from './outletHistory';
import { finishVisit } from './visits/finishVisit';
import { editVisit, setOrderQuantity, setStockQuantity } from './visits/visitEdits';

/** Counts and orders product-1 at outlet-1, after which the catalogue has `currentProduct`. */
async function finishVisitWithLines(currentProduct: Product = buildProduct()) {
  const { context, database, startTask } = await createOfflinePhone();
  const visitId = await startTask({ steps: ['stock', 'order'] });
  await editVisit(context, visitId, setStockQuantity(buildProduct(), 3));
  await editVisit(context, visitId, setOrderQuantity(buildProduct(), 4));
  await finishVisit(context, visitId);
  await database.write([], (sql) => saveProducts(sql, [currentProduct]));
  return { database, visitId };
}

test("offers the last order at today's prices", async () => {
  const { database } = await finishVisitWithLines(buildProduct({ price_cents: 5000 }));

  const order = await database.read((sql) => getLastOrder(sql, 'outlet-1'));

  expect(order).toMatchObject({ lines: [{ qty: 4, unit_price_cents: 5000 }], totalCents: 20_000 });
});

test('does not offer a product that has been deactivated', async () => {
  const { database } = await finishVisitWithLines(buildProduct({ active: false }));

  expect(await database.read((sql) => getLastOrder(sql, 'outlet-1'))).toBeNull();
});

test('offers the products of the last stock count', async () => {
  const { database } = await finishVisitWithLines();

  const count = await database.read((sql) => getLastStockCount(sql, 'outlet-1'));

  expect(count).toMatchObject({ products: [{ id: 'product-1' }] });
});

test("an unsent visit is already the outlet's last visit", async () => {
  const { database } = await finishVisitWithLines();

  const outlet = await database.read((sql) => getOutlet(sql, 'outlet-1'));

  expect(outlet?.last_visit_at).toEqual(expect.any(Number));
});

test("field case 25: a visit to a merged outlet is in the survivor's history", async () => {
  const { database, visitId } = await finishVisitWithLines();
  const survivor = buildOutlet({ id: 'survivor', merged_outlet_ids: ['outlet-1'] });
  await database.write([], (sql) => saveOutlets(sql, [survivor]));

  const history = await database.read((sql) => listOutletHistory(sql, 'survivor'));

  expect(history).toMatchObject([{ id: visitId }]);
});
