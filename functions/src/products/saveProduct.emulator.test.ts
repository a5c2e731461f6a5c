import { randomUUID } from 'node:crypto';

import { buildProduct } from '@shelfroute/dev/testing/builders';
import { callAs, createTestOrganisation } from '@shelfroute/dev/testing/functionHarness';
import { beforeEach, expect, test } from 'vitest';

import { fetchRecord } from '../shared/collections';
import { saveProduct } from './saveProduct';

let org;
let product;
beforeEach(async () => {
  org = await createTestOrganisation();
  product = buildProduct({ id: randomUUID(), org_id: org.org_id });
  await callAs(org.manager, saveProduct, product);
});

test('advances updated_at when a product is deactivated', async () => {
  const before = await fetchRecord('products', product.id);

  await callAs(org.manager, saveProduct, { ...product, active: false });

  const after = await fetchRecord('products', product.id);
  expect(after.active).toBe(false);
  expect(after.updated_at > before.updated_at).toBe(true);
});

test('refuses a code that another product has', async () => {
  const request = callAs(org.manager, saveProduct, { ...product, id: randomUUID() });

  await expect(request).rejects.toMatchObject({ code: 'external_code_taken' });
});
