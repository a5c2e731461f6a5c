import { deletePlanContract } from '@shelfroute/core/callables/tasks';

import { assertAccess, MANAGER_ROLES } from '../shared/access';
import { fetchOrganisation, fetchRecord, getReference } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { synchronisePlan } from './synchronisePlan';

export const deletePlan = defineCallable(
  deletePlanContract,
  { roles: MANAGER_ROLES, timeoutSeconds: 300 },
  async ({ plan_id }, caller) => {
    const plan = await fetchRecord('plans', plan_id);
    if (!plan) return {};
    assertAccess(caller, plan);
    const { time_zone } = await fetchOrganisation(caller.org_id);
    // The plan is paused first and deleted last, so that a failed request can be repeated.
    const pausedFields = { is_paused: true, synchronised: null };
    await getReference('plans', plan_id).update(pausedFields);
    await synchronisePlan({ ...plan, ...pausedFields }, time_zone, Date.now());
    await getReference('plans', plan_id).delete();
    return {};
  },
);
