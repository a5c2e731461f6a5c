import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import { fetchRecord, runTransaction } from '../shared/collections';
import { createOutlet } from './createOutlet';
import { isIncomplete } from './outletAccess';
import { writeOutletChanges } from './writeOutlets';

/** Adds the server's fields to an outlet that a phone created. A repeated call changes nothing. */
export async function completeCensusOutlet(outletId: string): Promise<void> {
  await runTransaction(async (transaction) => {
    const outlet = await fetchRecord('outlets', outletId, transaction);
    if (!outlet?.owner_id || !isIncomplete(outlet)) return;
    const owner = await fetchRecord('users', outlet.owner_id, transaction);
    const after = createOutlet({ ...outlet, region: owner?.region ?? UNASSIGNED_REGION });
    writeOutletChanges(transaction, [{ before: undefined, after }]);
  });
}

/** For a trigger that can run before `onOutletCreated`. It takes no lock on a complete outlet. */
export async function ensureOutletComplete(outletId: string): Promise<void> {
  const outlet = await fetchRecord('outlets', outletId);
  if (outlet && isIncomplete(outlet)) await completeCensusOutlet(outletId);
}

export const onOutletCreated = onDocumentCreated(
  { document: 'outlets/{outletId}', retry: true },
  async ({ data }) => {
    if (data && isIncomplete(data.data())) await completeCensusOutlet(data.id);
  },
);
