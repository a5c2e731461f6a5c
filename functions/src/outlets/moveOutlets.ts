import { moveOutletsContract } from '@shelfroute/core/callables/outlets';
import { AppError } from '@shelfroute/core/errors';

import { assertAccess, assertKnownRegion, MANAGER_ROLES } from '../shared/access';
import { fetchOrganisation, fetchRecordsById, runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { assertNotMerged, assertOutletAccess } from './outletAccess';
import { writeOutletChanges } from './writeOutlets';

export const moveOutlets = defineCallable(
  moveOutletsContract,
  { roles: MANAGER_ROLES },
  async ({ outlet_ids, region }, caller) => {
    assertAccess(caller, { org_id: caller.org_id, region });
    assertKnownRegion(await fetchOrganisation(caller.org_id), region);

    await runTransaction(async (transaction) => {
      const outletsById = await fetchRecordsById('outlets', outlet_ids, transaction);
      const changes = outlet_ids.map((id) => {
        const before = outletsById.get(id);
        if (!before) throw new AppError('not_found', `outlets/${id} does not exist`);
        assertOutletAccess(caller, before);
        assertNotMerged(before);
        return { before, after: { ...before, region } };
      });
      writeOutletChanges(transaction, changes);
    });
    return {};
  },
);
