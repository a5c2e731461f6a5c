import { saveOutletContract } from '@shelfroute/core/callables/outlets';

import { assertAccess, assertKnownRegion, MANAGER_ROLES } from '../shared/access';
import { fetchOrganisation, fetchRecord, runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { assertCodeAvailable } from '../shared/externalCodes';
import { createOutlet } from './createOutlet';
import { assertCompletePosition, assertNotMerged, assertOutletAccess } from './outletAccess';
import { writeOutletChanges } from './writeOutlets';

export const saveOutlet = defineCallable(
  saveOutletContract,
  { roles: MANAGER_ROLES },
  async (request, caller) => {
    const fields = {
      ...request,
      org_id: caller.org_id,
      external_code: request.external_code || null,
    };
    assertAccess(caller, fields);
    assertCompletePosition(fields);
    assertKnownRegion(await fetchOrganisation(caller.org_id), fields.region);

    await runTransaction(async (transaction) => {
      const before = await fetchRecord('outlets', fields.id, transaction);
      if (before) {
        assertOutletAccess(caller, before);
        assertNotMerged(before);
      }
      if (fields.external_code && fields.external_code !== before?.external_code)
        await assertCodeAvailable(transaction, caller, 'outlets', fields.external_code);

      const after = createOutlet({ created_by: caller.id, ...before, ...fields });
      writeOutletChanges(transaction, [{ before, after }]);
    });
    return {};
  },
);
