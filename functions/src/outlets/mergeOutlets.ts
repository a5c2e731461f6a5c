import { mergeOutletsContract } from '@shelfroute/core/callables/outlets';
import { AppError } from '@shelfroute/core/errors';
import type { Outlet } from '@shelfroute/core/records/outlet';

import { MANAGER_ROLES } from '../shared/access';
import { fetchRecordsById, runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { assertNotMerged, fetchManagedOutlet } from './outletAccess';
import { writeOutletChanges } from './writeOutlets';

function assertMergeable(duplicate: Outlet, survivor: Outlet): void {
  assertNotMerged(duplicate);
  if (survivor.id === duplicate.id || survivor.status !== 'approved' || survivor.is_archived) {
    throw new AppError(
      'invalid_merge_target',
      `survivor_id ${survivor.id} must be another approved, unarchived outlet`,
    );
  }
}

/** The survivor keeps its own values, and takes from the duplicate only those that it lacks. */
function absorbDuplicate(survivor: Outlet, duplicate: Outlet): Outlet {
  const { lat, lon } = survivor.lat === null ? duplicate : survivor;
  return {
    ...survivor,
    lat,
    lon,
    address: survivor.address || duplicate.address,
    contact_name: survivor.contact_name || duplicate.contact_name,
    external_code: survivor.external_code ?? duplicate.external_code,
    last_visit_at: Math.max(survivor.last_visit_at ?? 0, duplicate.last_visit_at ?? 0) || null,
    merged_outlet_ids: [
      ...survivor.merged_outlet_ids,
      duplicate.id,
      ...duplicate.merged_outlet_ids,
    ],
  };
}

function markMerged(outlet: Outlet, survivor: Outlet): Outlet {
  // A code that the survivor did not take stays here, so that an import does not recreate the outlet.
  const external_code =
    outlet.external_code === survivor.external_code ? null : outlet.external_code;
  return { ...outlet, external_code, status: 'merged', merged_into: survivor.id };
}

/** Earlier duplicates of the duplicate are redirected too, so `merged_into` never forms a chain. */
export const mergeOutlets = defineCallable(
  mergeOutletsContract,
  { roles: MANAGER_ROLES },
  async ({ duplicate_id, survivor_id }, caller) => {
    await runTransaction(async (transaction) => {
      const duplicate = await fetchManagedOutlet(transaction, caller, duplicate_id);
      const survivor = await fetchManagedOutlet(transaction, caller, survivor_id);
      if (duplicate.merged_into === survivor.id) return;
      assertMergeable(duplicate, survivor);

      const earlier = await fetchRecordsById('outlets', duplicate.merged_outlet_ids, transaction);
      const nextSurvivor = absorbDuplicate(survivor, duplicate);
      writeOutletChanges(transaction, [
        { before: survivor, after: nextSurvivor },
        ...[duplicate, ...earlier.values()].map((before) => ({
          before,
          after: markMerged(before, nextSurvivor),
        })),
      ]);
    });
    return {};
  },
);
