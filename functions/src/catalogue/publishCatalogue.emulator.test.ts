import { randomUUID } from 'node:crypto';

import { buildProduct } from '@shelfroute/dev/testing/builders';
import { callAs, createTestOrganisation } from '@shelfroute/dev/testing/functionHarness';
import { beforeEach, expect, test } from 'vitest';

import { importProductRecords } from '../imports/importProductRecords';
import { saveProduct } from '../products/saveProduct';
import { fetchRecords, queryOrganisation } from '../shared/collections';
import { publishCatalogue, REPUBLISH_CHANGE_COUNT } from './publishCatalogue';
import { fetchManifest, fetchPublishedCatalogue } from './readCatalogue';
import { refreshCatalogue } from './refreshCatalogue';

let org;
beforeEach(async () => {
  org = await createTestOrganisation();
});

function importProducts(count, price_cents = 100) {
  const records = Array.from({ length: count }, (_, index) => ({
    external_code: `P-${index}`,
    name: `Product ${index}`,
    price_cents,
  }));
  return importProductRecords(org.org_id, records);
}

async function publishGeneration() {
  await publishCatalogue(org.org_id);
  return (await fetchManifest(org.org_id)).generation;
}

test('publishes after an import', async () => {
  await importProducts(REPUBLISH_CHANGE_COUNT);

  await callAs(org.manager, refreshCatalogue, {});

  expect((await fetchPublishedCatalogue(org.org_id)).products).toHaveLength(REPUBLISH_CHANGE_COUNT);
});

test('does not publish for a single edit', async () => {
  await importProducts(REPUBLISH_CHANGE_COUNT);
  const generation = await publishGeneration();

  await callAs(org.manager, saveProduct, buildProduct({ id: randomUUID() }));

  expect(await fetchManifest(org.org_id)).toMatchObject({ generation });
});

test('publishes on the edit that reaches the threshold', async () => {
  await importProducts(REPUBLISH_CHANGE_COUNT - 1);

  await callAs(org.manager, saveProduct, buildProduct({ id: randomUUID() }));

  expect(await fetchManifest(org.org_id)).toMatchObject({ product_count: REPUBLISH_CHANGE_COUNT });
});

test('combines the published products with later changes', async () => {
  await importProducts(3, 100);
  await publishCatalogue(org.org_id);
  await importProducts(1, 200);

  await publishCatalogue(org.org_id);

  const { products } = await fetchPublishedCatalogue(org.org_id);
  expect(products.map((product) => product.price_cents).sort()).toEqual([100, 100, 200]);
});

test('keeps the previous generation and deletes older ones', async () => {
  await importProducts(1);
  await publishGeneration();
  const expectedGenerations = [await publishGeneration(), await publishGeneration()];

  const documents = await fetchRecords(queryOrganisation('cataloguePages', org.org_id));

  expect(new Set(documents.map(({ generation }) => generation))).toEqual(
    new Set(expectedGenerations),
  );
});

test('leaves a complete catalogue after overlapping publications', async () => {
  await importProducts(3);

  await Promise.all([
    publishCatalogue(org.org_id),
    publishCatalogue(org.org_id),
    publishCatalogue(org.org_id),
  ]);

  expect((await fetchPublishedCatalogue(org.org_id)).products).toHaveLength(3);
});
