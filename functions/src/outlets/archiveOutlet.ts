import { archiveOutletContract } from '@shelfroute/core/callables/outlets';

import { MANAGER_ROLES } from '../shared/access';
import { runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { assertNotMerged, fetchManagedOutlet } from './outletAccess';
import { writeOutletChanges } from './writeOutlets';

export const archiveOutlet = defineCallable(
  archiveOutletContract,
  { roles: MANAGER_ROLES },
  async ({ outlet_id, is_archived }, caller) => {
    await runTransaction(async (transaction) => {
      const before = await fetchManagedOutlet(transaction, caller, outlet_id);
      assertNotMerged(before);
      writeOutletChanges(transaction, [{ before, after: { ...before, is_archived } }]);
    });
    return {};
  },
);
