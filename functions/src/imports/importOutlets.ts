import { importOutletsContract } from '@shelfroute/core/callables/imports';

import { assertAccess, MANAGER_ROLES } from '../shared/access';
import { fetchOrganisation } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { importOutletRecords } from './importOutletRecords';

export const importOutlets = defineCallable(
  importOutletsContract,
  { roles: MANAGER_ROLES, timeoutSeconds: 120 },
  async ({ records, default_region }, caller) => {
    assertAccess(caller, { org_id: caller.org_id, region: default_region });
    const organisation = await fetchOrganisation(caller.org_id);
    return importOutletRecords({ organisation, defaultRegion: default_region, caller }, records);
  },
);
