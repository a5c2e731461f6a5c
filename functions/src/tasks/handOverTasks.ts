import { assertActiveWorker, canVisitOutlet } from '@shelfroute/core/assignment';
import { handOverTasksContract, MAX_TASKS_PER_ASSIGNMENT } from '@shelfroute/core/callables/tasks';
import { getInstantRange } from '@shelfroute/core/days';
import { AppError } from '@shelfroute/core/errors';
import type { Task } from '@shelfroute/core/records/task';
import { handOverTask } from '@shelfroute/core/taskEdits';

import { assertAccess, hasAccess, MANAGER_ROLES } from '../shared/access';
import {
  fetchOrganisation,
  fetchRecords,
  fetchRecordsById,
  queryOrganisation,
  requireRecord,
} from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { writeTasks } from './writeTasks';

async function fetchPlannedTasks(orgId: string, workerId: string, from: string, to: string) {
  if (to < from) throw new AppError('invalid_due_window', `to_day ${to} precedes from_day ${from}`);
  const { time_zone } = await fetchOrganisation(orgId);
  const { start, end } = getInstantRange({ from, to }, time_zone);
  const tasks = await fetchRecords(
    queryOrganisation('tasks', orgId)
      .where('assignee_id', '==', workerId)
      .where('status', '==', 'planned')
      .where('due_from', '>=', start)
      .where('due_from', '<', end)
      .limit(MAX_TASKS_PER_ASSIGNMENT + 1),
  );
  if (tasks.length > MAX_TASKS_PER_ASSIGNMENT) {
    const max_count = MAX_TASKS_PER_ASSIGNMENT;
    throw new AppError('too_many_tasks', `range has over ${max_count} tasks`, { max_count });
  }
  return tasks;
}

export const handOverTasks = defineCallable(
  handOverTasksContract,
  { roles: MANAGER_ROLES, timeoutSeconds: 300 },
  async ({ from_worker_id, to_worker_id, from_day, to_day }, caller) => {
    if (to_worker_id === from_worker_id) {
      const field = 'to_worker_id';
      throw new AppError('invalid_request', `${field} must differ from from_worker_id`, { field });
    }
    const colleague = await requireRecord('users', to_worker_id);
    assertAccess(caller, await requireRecord('users', from_worker_id));
    assertAccess(caller, colleague);
    assertActiveWorker(colleague);

    const plannedTasks = await fetchPlannedTasks(caller.org_id, from_worker_id, from_day, to_day);
    const tasks = plannedTasks.filter((task) => hasAccess(caller, task));
    const outletIds = tasks.map((task) => task.outlet_id);
    const outletsById = await fetchRecordsById('outlets', outletIds);

    function canHandOver(task: Task): boolean {
      const outlet = outletsById.get(task.outlet_id);
      const isUnchanged =
        task.status === 'planned' && task.assignee_id === from_worker_id && hasAccess(caller, task);
      return isUnchanged && outlet !== undefined && canVisitOutlet(outlet, to_worker_id);
    }

    const reassigned_count = await writeTasks(
      tasks.map((task) => task.id),
      (task) => (task && canHandOver(task) ? handOverTask(task, colleague) : null),
    );
    return { reassigned_count, skipped_count: tasks.length - reassigned_count };
  },
);
