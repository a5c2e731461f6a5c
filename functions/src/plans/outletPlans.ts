import { randomUUID } from 'node:crypto';

import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Plan } from '@shelfroute/core/records/plan';
import { uniqBy } from 'es-toolkit';

import {
  fetchOrganisation,
  fetchRecords,
  getReference,
  queryOrganisation,
} from '../shared/collections';
import { synchronisePlan } from './synchronisePlan';

/** A plan keeps listing an outlet that was merged into this one. */
async function fetchOutletPlans({ id, org_id, merged_outlet_ids }: Outlet): Promise<Plan[]> {
  const results = await Promise.all(
    [id, ...merged_outlet_ids].map((outletId) =>
      fetchRecords(
        queryOrganisation('plans', org_id).where('outlet_ids', 'array-contains', outletId),
      ),
    ),
  );
  return uniqBy(results.flat(), (plan) => plan.id);
}

/** Makes the next nightly job check every future task of the plans that visit `outlet`. */
export async function invalidateOutletPlans(outlet: Outlet): Promise<void> {
  for (const { id } of await fetchOutletPlans(outlet))
    await getReference('plans', id).update({ synchronised: null, nonce: randomUUID() });
}

/** Checks every future task of the plans that visit `outlet` at once. */
export async function synchroniseOutletPlans(outlet: Outlet): Promise<void> {
  const { time_zone } = await fetchOrganisation(outlet.org_id);
  for (const plan of await fetchOutletPlans(outlet))
    await synchronisePlan({ ...plan, synchronised: null }, time_zone, Date.now());
}
