import { type Assignment, canVisitOutlet, isActiveWorker } from '@shelfroute/core/assignment';
import { listPlanOccurrences } from '@shelfroute/core/planOccurrences';
import { reconcilePlanTask } from '@shelfroute/core/planTasks';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Plan } from '@shelfroute/core/records/plan';
import type { User } from '@shelfroute/core/records/user';
import { isEqual, uniqBy } from 'es-toolkit';

import {
  fetchOrganisation,
  fetchRecord,
  fetchRecords,
  fetchRecordsById,
  queryOrganisation,
  requireRecord,
} from '../shared/collections';
import { deriveId } from '../shared/deriveId';
import { followMerges } from '../shared/followMerges';
import { runAll } from '../shared/runAll';
import { fetchLatestTemplate, getTemplateId } from '../tasks/loadAssignments';
import { writeTasks } from '../tasks/writeTasks';

const CONCURRENT_PLAN_COUNT = 4;

interface PlanOutlet {
  /** The id in the plan. Task ids derive from it, so a merge does not duplicate tasks. */
  listedId: string;
  outlet: Outlet;
}

/** Returns the surviving outlet for each id that exists, without duplicates. */
export async function fetchPlanOutlets(outletIds: readonly string[]): Promise<PlanOutlet[]> {
  const outletsById = await fetchRecordsById('outlets', outletIds);
  const planOutlets = await Promise.all(
    [...outletsById].map(async ([listedId, outlet]) => ({
      listedId,
      outlet: await followMerges(outlet),
    })),
  );
  return uniqBy(planOutlets, ({ outlet }) => outlet.id);
}

async function loadAssignmentsByTaskId(plan: Plan, assignee: User, timeZone: string, now: number) {
  const template = await fetchLatestTemplate(plan.org_id, getTemplateId(plan));
  const planOutlets = (await fetchPlanOutlets(plan.outlet_ids)).filter(
    ({ outlet }) =>
      outlet.org_id === plan.org_id &&
      outlet.region === plan.region &&
      canVisitOutlet(outlet, assignee.id),
  );
  const assignmentsByTaskId = new Map<string, Assignment>();
  for (const { day, due_from, due_to } of listPlanOccurrences(plan, now, timeZone)) {
    const details = { steps: plan.steps, instructions: plan.instructions, due_from, due_to };
    for (const { listedId, outlet } of planOutlets) {
      const taskId = deriveId(plan.org_id, plan.id, day, listedId);
      assignmentsByTaskId.set(taskId, { details, outlet, assignee, template });
    }
  }
  return assignmentsByTaskId;
}

/** Creates, updates and deletes the plan's future tasks so that they match it. Safe to rerun. */
export async function synchronisePlan(plan: Plan, timeZone: string, now: number): Promise<void> {
  const assignee = await requireRecord('users', plan.assignee_id);
  // The tasks of a worker who has left stay as they are, so that they can be handed over.
  if (!isActiveWorker(assignee) && !plan.is_paused) return;

  const assignmentsByTaskId = await loadAssignmentsByTaskId(plan, assignee, timeZone, now);
  const futureTasks = await queryOrganisation('tasks', plan.org_id)
    .where('plan_id', '==', plan.id)
    .where('due_from', '>', now)
    .select()
    .get();
  await writeTasks(
    [...assignmentsByTaskId.keys(), ...futureTasks.docs.map((document) => document.id)],
    (stored, id) =>
      reconcilePlanTask({
        id,
        planId: plan.id,
        stored,
        assignment: assignmentsByTaskId.get(id),
        now,
      }),
  );
}

/** A manager can change or delete `plan` after it was read. Its stored state is then applied last. */
export async function synchroniseListedPlan(
  plan: Plan,
  timeZone: string,
  now: number,
): Promise<void> {
  await synchronisePlan(plan, timeZone, now);
  const storedPlan = (await fetchRecord('plans', plan.id)) ?? { ...plan, is_paused: true };
  if (!isEqual(storedPlan, plan)) await synchroniseListedPlan(storedPlan, timeZone, now);
}

/** Synchronises every plan, and then throws if any of them failed. */
export async function synchroniseOrganisationPlans(orgId: string, now: number): Promise<void> {
  const { time_zone } = await fetchOrganisation(orgId);
  const plans = await fetchRecords(queryOrganisation('plans', orgId));
  await runAll(plans, CONCURRENT_PLAN_COUNT, (plan) => synchroniseListedPlan(plan, time_zone, now));
}
