import { INITIAL_CURSOR } from '@shelfroute/client/catalogue';
import {
  getCatalogueManifestId,
  getCataloguePageId,
  packProducts,
} from '@shelfroute/core/records/catalogue';
import { buildProduct } from '@shelfroute/dev/testing/builders';
import { createTestOrganisation, saveRecords } from '@shelfroute/dev/testing/functionHarness';
import { ConnectedPhone } from '@shelfroute/dev/testing/phone/ConnectedPhone';
import { expectPolled } from '@shelfroute/dev/testing/phone/workday';
import { range } from 'es-toolkit';
import { test } from 'vitest';

import { searchProducts } from '../../database/products';

function saveSingleProductPages(org_id: string, pageCount: number) {
  const generation = '1';
  const pages = range(pageCount).map((index) => ({
    id: getCataloguePageId(org_id, generation, index),
    org_id,
    products_json: packProducts([buildProduct({ id: `product-${index}` })]),
  }));
  const manifest = {
    id: getCatalogueManifestId(org_id),
    org_id,
    generation,
    page_count: pageCount,
    product_count: pageCount,
    snapshot_at: INITIAL_CURSOR,
  };
  return saveRecords('cataloguePages', ...pages, manifest);
}

test.each([5, 11])('a new phone stores each of %i catalogue pages', async (pageCount) => {
  const { worker, org_id } = await createTestOrganisation();
  await saveSingleProductPages(org_id, pageCount);

  const phone = await ConnectedPhone.start(worker);

  await expectPolled(() => phone.read((sql) => searchProducts(sql, ''))).toHaveLength(pageCount);
});
