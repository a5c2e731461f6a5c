import { savePlanContract } from '@shelfroute/core/callables/tasks';
import { AppError } from '@shelfroute/core/errors';
import type { PlanDetails } from '@shelfroute/core/records/plan';
import type { User } from '@shelfroute/core/records/user';
import { isEqual } from 'es-toolkit';

import { assertAccess, MANAGER_ROLES } from '../shared/access';
import { fetchOrganisation, fetchRecord, getReference } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { loadAssignments } from '../tasks/loadAssignments';
import { fetchPlanOutlets } from './loadPlanAssignments';
import { synchronisePlan } from './synchronisePlan';

/** Applies the checks of a single task to each outlet of the plan, and returns the plan's region. */
async function validatePlan(caller: User, plan: PlanDetails): Promise<string> {
  const due_from = Date.parse(`${plan.start_day}T${plan.time_from}Z`);
  const due_to = Date.parse(`${plan.start_day}T${plan.time_to}Z`);
  const tasks = (await fetchPlanOutlets(plan.outlet_ids)).map(({ outlet }) => ({
    ...plan,
    outlet_id: outlet.id,
    due_from,
    due_to,
  }));
  const assignments = await loadAssignments(caller, tasks);
  for (const { outlet, assignee } of assignments) {
    if (outlet.region !== assignee.region) {
      const message = `outlet ${outlet.id} is outside region ${assignee.region}`;
      throw new AppError('outlet_in_other_region', message, { name: outlet.name });
    }
  }
  const [assignment] = assignments;
  if (!assignment) throw new AppError('not_found', 'outlet_ids has no existing outlet');
  return assignment.outlet.region;
}

export const savePlan = defineCallable(
  savePlanContract,
  { roles: MANAGER_ROLES, timeoutSeconds: 300 },
  async (request, caller) => {
    const now = Date.now();
    const stored = await fetchRecord('plans', request.id);
    if (stored) assertAccess(caller, stored);
    // A plan can be paused even after its worker or one of its outlets became unavailable.
    const isOnlyPaused =
      stored && isEqual({ ...stored, ...request }, { ...stored, is_paused: true });
    const plan = {
      ...request,
      org_id: caller.org_id,
      region: isOnlyPaused ? stored.region : await validatePlan(caller, request),
      created_at: stored?.created_at ?? now,
    };
    await getReference('plans', plan.id).set(plan);
    const { time_zone } = await fetchOrganisation(caller.org_id);
    await synchronisePlan(plan, time_zone, now);
    return {};
  },
);
