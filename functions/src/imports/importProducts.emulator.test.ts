import { randomUUID } from 'node:crypto';

import { buildProduct } from '@shelfroute/dev/testing/builders';
import {
  callAs,
  createTestOrganisation,
  saveRecords,
} from '@shelfroute/dev/testing/functionHarness';
import { beforeEach, expect, test } from 'vitest';

import { saveProduct } from '../products/saveProduct';
import { fetchRecords, queryOrganisation } from '../shared/collections';
import { importProducts } from './importProducts';
import { deriveRecordId } from './importTarget';

const TEA = { external_code: 'P-1', name: 'Tea', barcode: '46012345', price_cents: 500 };
const RECORDS = [TEA, { sku: 'CF-1', name: 'Coffee' }, { name: 'Sugar' }];

let org;
beforeEach(async () => {
  org = await createTestOrganisation();
});

const importRecords = (records, user = org.manager) => callAs(user, importProducts, { records });
const fetchProducts = () => fetchRecords(queryOrganisation('products', org.org_id));
const buildStoredProduct = (overrides) =>
  buildProduct({ id: randomUUID(), org_id: org.org_id, ...overrides });

test('changes nothing when the same records, with or without codes, are imported again', async () => {
  await importRecords(RECORDS);
  const productsBefore = await fetchProducts();

  const report = await importRecords(RECORDS);

  expect(report).toEqual({ created_count: 0, updated_count: 0, unchanged_count: 3, errors: [] });
  expect(await fetchProducts()).toEqual(productsBefore);
});

test('keeps the fields that a record omits', async () => {
  await importRecords([TEA]);

  await importRecords([{ external_code: 'P-1', price_cents: 600 }]);

  expect(await fetchProducts()).toMatchObject([{ ...TEA, price_cents: 600 }]);
});

test('matches a product created by hand by its code', async () => {
  const product = buildStoredProduct({ external_code: 'P-1' });
  await saveRecords('products', product);

  await importRecords([TEA]);

  expect(await fetchProducts()).toMatchObject([{ ...TEA, id: product.id }]);
});

test('matches a few codes that lie far apart in the catalogue', async () => {
  await saveRecords('products', buildStoredProduct({ external_code: 'A' }));
  await importRecords([...'BCDEFGHZ'].map((code) => ({ external_code: code, name: code })));

  const report = await importRecords([
    { external_code: 'A', price_cents: 1 },
    { external_code: 'Z', price_cents: 1 },
  ]);

  expect(report).toMatchObject({ updated_count: 2, errors: [] });
});

test('matches a record without a code by SKU and keeps the stored code', async () => {
  await saveRecords('products', buildStoredProduct({ external_code: 'P-1', sku: 'T-1' }));

  await importRecords([{ external_code: '', sku: 'T-1', price_cents: 700 }]);

  expect(await fetchProducts()).toMatchObject([{ external_code: 'P-1', price_cents: 700 }]);
});

test('does not guess between products that share the SKU', async () => {
  await saveRecords(
    'products',
    buildStoredProduct({ sku: 'T-1' }),
    buildStoredProduct({ sku: 'T-1' }),
  );

  const { errors } = await importRecords([{ sku: 'T-1', price_cents: 700 }]);

  expect(errors).toMatchObject([{ index: 0, code: 'import_ambiguous' }]);
});

test('does not overwrite an imported product whose code was edited since', async () => {
  await importRecords([TEA]);
  const [product] = await fetchProducts();
  await callAs(org.manager, saveProduct, { ...product, external_code: 'P-2' });

  await importRecords([TEA]);

  expect((await fetchProducts()).map((stored) => stored.external_code).sort()).toEqual([
    'P-1',
    'P-2',
  ]);
});

test('reports each bad record and imports the rest', async () => {
  const report = await importRecords([
    { name: 'Salt', price_cents: -1 },
    TEA,
    { external_code: 'P-9' },
    TEA,
  ]);

  expect(report).toMatchObject({
    created_count: 1,
    errors: [
      { index: 0, code: 'invalid_request', parameters: { field: 'price_cents' } },
      { index: 2, code: 'import_name_missing' },
      { index: 3, code: 'import_duplicate' },
    ],
  });
});

test('creates each product once when imports overlap', async () => {
  await Promise.all([importRecords(RECORDS), importRecords(RECORDS)]);

  expect(await fetchProducts()).toHaveLength(RECORDS.length);
});

test('leaves the same code in another organisation alone', async () => {
  await importRecords([TEA]);
  const { admin } = await createTestOrganisation();

  await importRecords([{ ...TEA, name: 'Green tea' }], admin);

  expect(await fetchProducts()).toMatchObject([TEA]);
});

test("never merges into another organisation's product that has the derived id", async () => {
  const id = deriveRecordId({ orgId: org.org_id, collectionName: 'products' }, 'code:P-1');
  await saveRecords('products', buildProduct({ id, org_id: randomUUID(), external_code: 'P-1' }));

  await importRecords([TEA]);

  expect(await fetchProducts()).toMatchObject([TEA]);
});
