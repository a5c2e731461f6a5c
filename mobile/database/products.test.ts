import type { Product } from '@shelfroute/core/records/product';
import { buildProduct } from '@shelfroute/dev/testing/builders';
import { createOfflinePhone } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import { findProductsByBarcode, saveProducts, searchProducts } from './products';

async function createCatalogue(...products: Product[]) {
  const { database } = await createOfflinePhone();
  await database.write([], (sql) => saveProducts(sql, products));
  return {
    scan: (barcode: string) => database.read((sql) => findProductsByBarcode(sql, barcode)),
    search: (text: string) => database.read((sql) => searchProducts(sql, text)),
  };
}

test.each([
  ['0884912129741', '884912129741'],
  ['884912129741', '0884912129741'],
  ['0001234567895', '1234567895'],
])('field case 15: scanned %s matches the stored %s', async (scanned, barcode) => {
  const { scan } = await createCatalogue(buildProduct({ barcode }));

  expect(await scan(scanned)).toMatchObject([{ barcode }]);
});

test('field case 20: a barcode with an invalid check digit matches', async () => {
  const { scan } = await createCatalogue(buildProduct({ barcode: '4601234567890' }));

  expect(await scan('4601234567890')).toMatchObject([{ price_cents: 4550 }]);
});

test('a shared barcode finds each active product', async () => {
  const { scan } = await createCatalogue(
    buildProduct({ id: 'first' }),
    buildProduct({ id: 'second' }),
    buildProduct({ id: 'inactive', active: false }),
  );

  expect((await scan('4601234567890')).map(({ id }) => id)).toEqual(['first', 'second']);
});

test('an empty code does not match products without a barcode', async () => {
  const { scan } = await createCatalogue(buildProduct({ barcode: '' }));

  expect(await scan('')).toEqual([]);
});

test.each(['зеленый ЧАЙ', 'gt-25', '46012', '04601234567890', '100%'])(
  'search finds the product by %s',
  async (text) => {
    const { search } = await createCatalogue(
      buildProduct({ id: 'tea', name: 'Чай зелёный 100%', sku: 'GT-25' }),
      buildProduct({ id: 'juice', barcode: '' }),
    );

    expect(await search(text)).toMatchObject([{ id: 'tea' }]);
  },
);
