import { refreshCatalogueContract } from '@shelfroute/core/callables/imports';

import { MANAGER_ROLES } from '../shared/access';
import { defineCallable } from '../shared/defineCallable';
import { publishCatalogueIfStale, PUBLISHER_OPTIONS } from './publishCatalogue';

export const refreshCatalogue = defineCallable(
  refreshCatalogueContract,
  { roles: MANAGER_ROLES, ...PUBLISHER_OPTIONS },
  async (_request, caller) => {
    await publishCatalogueIfStale(caller.org_id);
    return {};
  },
);
