import { type Assignment, canVisitOutlet } from '@shelfroute/core/assignment';
import type { PlanOccurrence } from '@shelfroute/core/planOccurrences';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Plan } from '@shelfroute/core/records/plan';
import type { User } from '@shelfroute/core/records/user';
import { uniqBy } from 'es-toolkit';

import { fetchRecordsById } from '../shared/collections';
import { deriveId } from '../shared/deriveId';
import { followMerges } from '../shared/followMerges';
import { getTemplateId } from '../tasks/loadAssignments';
import { fetchLatestTemplate } from '../templates/fetchLatestTemplate';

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

/** Returns the assignments that `plan` requires for `occurrences`, by task id. */
export async function loadPlanAssignments(
  plan: Plan,
  assignee: User,
  occurrences: readonly PlanOccurrence[],
): Promise<Map<string, Assignment>> {
  const template = await fetchLatestTemplate(plan.org_id, getTemplateId(plan));
  const planOutlets = (await fetchPlanOutlets(plan.outlet_ids)).filter(
    ({ outlet }) =>
      outlet.org_id === plan.org_id &&
      outlet.region === plan.region &&
      canVisitOutlet(outlet, assignee.id),
  );
  const assignmentsByTaskId = new Map<string, Assignment>();
  for (const { day, due_from, due_to } of occurrences) {
    const details = { steps: plan.steps, instructions: plan.instructions, due_from, due_to };
    for (const { listedId, outlet } of planOutlets) {
      const taskId = deriveId(plan.org_id, plan.id, day, listedId);
      assignmentsByTaskId.set(taskId, { details, outlet, assignee, template });
    }
  }
  return assignmentsByTaskId;
}
