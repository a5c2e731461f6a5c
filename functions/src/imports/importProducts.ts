import { importProductsContract } from '@shelfroute/core/callables/imports';

import { MANAGER_ROLES } from '../shared/access';
import { defineCallable } from '../shared/defineCallable';
import { importProductRecords } from './importProductRecords';

export const importProducts = defineCallable(
  importProductsContract,
  { roles: MANAGER_ROLES, timeoutSeconds: 120 },
  ({ records }, caller) => importProductRecords(caller.org_id, records),
);
