import { saveProductContract } from '@shelfroute/core/callables/products';
import { isEqual } from 'es-toolkit';

import { publishCatalogueIfStale, PUBLISHER_OPTIONS } from '../catalogue/publishCatalogue';
import { assertAccess, MANAGER_ROLES } from '../shared/access';
import { fetchRecord, runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { assertCodeAvailable } from '../shared/externalCodes';
import { writeProduct } from './writeProduct';

export const saveProduct = defineCallable(
  saveProductContract,
  { roles: MANAGER_ROLES, ...PUBLISHER_OPTIONS },
  async (request, caller) => {
    await runTransaction(async (transaction) => {
      const stored = await fetchRecord('products', request.id, transaction);
      if (stored) assertAccess(caller, stored);
      if (request.external_code && request.external_code !== stored?.external_code)
        await assertCodeAvailable(transaction, caller, 'products', request.external_code);

      const product = { ...stored, ...request, org_id: caller.org_id };
      if (!isEqual(product, stored)) writeProduct(transaction, product);
    });
    await publishCatalogueIfStale(caller.org_id);
    return {};
  },
);
