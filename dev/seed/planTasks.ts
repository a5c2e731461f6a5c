import { DAY_MS } from '@shelfroute/core/days';
import { listPlanOccurrences } from '@shelfroute/core/planOccurrences';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { type Plan, PLAN_HORIZON_DAY_COUNT } from '@shelfroute/core/records/plan';
import type { Task } from '@shelfroute/core/records/task';
import type { User } from '@shelfroute/core/records/user';
import { getTaskAssigneeFields, getTaskOutletFields } from '@shelfroute/core/taskFields';
import { deriveId } from '@shelfroute/functions/shared/deriveId';
import { range, uniqBy } from 'es-toolkit';

import { buildTask } from '../testing/builders';
import { findLatestTemplate } from './templates';
import type { SeedContext } from './types';

/** Returns the tasks that nightly jobs would have created for `plan`, under the same ids. */
export function listPlanTasks(
  context: SeedContext,
  plan: Plan,
  workers: User[],
  allOutlets: Outlet[],
): Task[] {
  const { now, timeZone } = context;
  const jobInstants = [
    ...range(plan.created_at - DAY_MS, now, (PLAN_HORIZON_DAY_COUNT / 2) * DAY_MS),
    now,
  ];
  const occurrences = uniqBy(
    jobInstants.flatMap((instant) => listPlanOccurrences(plan, instant, timeZone)),
    ({ day }) => day,
  );
  const outlets = allOutlets.filter(({ id }) => plan.outlet_ids.includes(id));
  const worker = workers.find(({ id }) => id === plan.assignee_id);
  if (!worker) throw new RangeError(`workers has no user ${plan.assignee_id}`);
  const template = findLatestTemplate(plan.template_id);

  return occurrences.flatMap(({ day, due_from, due_to }) =>
    outlets.map((outlet) =>
      buildTask({
        id: deriveId(plan.org_id, plan.id, day, outlet.id),
        org_id: plan.org_id,
        plan_id: plan.id,
        ...getTaskOutletFields(outlet),
        ...getTaskAssigneeFields(worker),
        steps: plan.steps,
        instructions: plan.instructions,
        template_id: plan.template_id,
        template_version: template?.version ?? null,
        due_from,
        due_to,
        created_at: due_from - PLAN_HORIZON_DAY_COUNT * DAY_MS,
      }),
    ),
  );
}
