import { isActiveWorker } from '@shelfroute/core/assignment';
import { getPlanHorizonDay, listPlanOccurrences } from '@shelfroute/core/planOccurrences';
import { reconcilePlanTask } from '@shelfroute/core/planTasks';
import type { Plan } from '@shelfroute/core/records/plan';
import { isEqual, omit } from 'es-toolkit';

import {
  fetchOrganisation,
  fetchRecord,
  getReference,
  queryOrganisation,
  requireRecord,
  runTransaction,
} from '../shared/collections';
import { runAll } from '../shared/runAll';
import { streamRecords } from '../shared/streamRecords';
import { writeTasks } from '../tasks/writeTasks';
import { loadPlanAssignments } from './loadPlanAssignments';

const CONCURRENT_PLAN_COUNT = 16;

async function fetchFutureTaskIds(plan: Plan, now: number): Promise<string[]> {
  const { docs } = await queryOrganisation('tasks', plan.org_id)
    .where('plan_id', '==', plan.id)
    .where('due_from', '>', now)
    .select()
    .get();
  return docs.map((document) => document.id);
}

/**
 * Stores the progress of `plan`, and returns null. If the plan was changed or deleted while its
 * tasks were written, returns its present state instead, which must be applied to all of them.
 */
function recordProgress(plan: Plan, timeZone: string, now: number): Promise<Plan | null> {
  return runTransaction(async (transaction) => {
    const stored = await fetchRecord('plans', plan.id, transaction);
    const present = stored ?? { ...plan, is_paused: true };
    if (!isEqual(omit(present, ['synchronised']), omit(plan, ['synchronised'])))
      return { ...present, synchronised: null };

    const synchronised = { last_day: getPlanHorizonDay(now, timeZone), time_zone: timeZone };
    if (stored) transaction.update(getReference('plans', plan.id), { synchronised });
    return null;
  });
}

/**
 * Creates, updates and deletes the plan's future tasks so that they match it. For a plan that is
 * already synchronised, it only adds the days after `last_day`, and reads nothing if there are none.
 */
export async function synchronisePlan(plan: Plan, timeZone: string, now: number): Promise<void> {
  const lastDay = plan.synchronised?.time_zone === timeZone ? plan.synchronised.last_day : null;
  const occurrences = listPlanOccurrences(plan, now, timeZone).filter(
    ({ day }) => lastDay === null || day > lastDay,
  );
  if (lastDay !== null && occurrences.length === 0) return;

  const assignee = await requireRecord('users', plan.assignee_id);
  // The tasks of a worker who has left stay as they are, so that they can be handed over.
  if (!isActiveWorker(assignee) && !plan.is_paused) return;

  const assignmentsByTaskId = await loadPlanAssignments(plan, assignee, occurrences);
  const uncheckedTaskIds = lastDay === null ? await fetchFutureTaskIds(plan, now) : [];
  await writeTasks([...assignmentsByTaskId.keys(), ...uncheckedTaskIds], (stored, id) =>
    reconcilePlanTask({
      id,
      planId: plan.id,
      stored,
      assignment: assignmentsByTaskId.get(id),
      now,
    }),
  );
  const changedPlan = await recordProgress(plan, timeZone, now);
  if (changedPlan) await synchronisePlan(changedPlan, timeZone, now);
}

/**
 * Synchronises every plan, and then throws if any of them failed. Each plan stores its own
 * progress, so a call that follows an interrupted one does only the remaining work.
 */
export async function synchroniseOrganisationPlans(orgId: string, now: number): Promise<void> {
  const { time_zone } = await fetchOrganisation(orgId);
  const plans = await streamRecords(queryOrganisation('plans', orgId));
  await runAll(plans, CONCURRENT_PLAN_COUNT, (plan) => synchronisePlan(plan, time_zone, now));
}
