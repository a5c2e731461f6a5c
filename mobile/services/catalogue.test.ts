import { buildProduct } from '@shelfroute/dev/testing/builders';
import { createOfflinePhone } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import { saveProducts } from '../database/products';
import { setSetting } from '../database/settings';
import { getCatalogueProblems } from './catalogue';

async function getProblemsAfterDownload(products) {
  const { database } = await createOfflinePhone();
  await database.write([], async (sql) => {
    await saveProducts(sql, products);
    await setSetting(sql, 'products_cursor', { seconds: 0, nanoseconds: 0, id: '' });
  });
  return database.read(getCatalogueProblems);
}

test('tells a catalogue that is not downloaded from an empty one', async () => {
  const { database } = await createOfflinePhone();

  const problems = await database.read(getCatalogueProblems);

  expect(problems).toEqual({ stock: 'notDownloaded', order: 'notDownloaded' });
});

test('a catalogue of inactive products is empty', async () => {
  const problems = await getProblemsAfterDownload([buildProduct({ active: false })]);

  expect(problems).toEqual({ stock: 'noProducts', order: 'noProducts' });
});

test('a catalogue without prices blocks only the order', async () => {
  const problems = await getProblemsAfterDownload([buildProduct({ price_cents: null })]);

  expect(problems).toEqual({ stock: null, order: 'noPrices' });
});

test('one priced product is enough for both steps', async () => {
  expect(await getProblemsAfterDownload([buildProduct()])).toEqual({ stock: null, order: null });
});
