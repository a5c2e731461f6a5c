import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Task } from '@shelfroute/core/records/task';
import { getTaskOutletFields, isOpenTask, OPEN_TASK_STATUSES } from '@shelfroute/core/taskFields';
import { isEqual } from 'es-toolkit';

import { queryOrganisation, requireRecord } from '../shared/collections';
import { followMerges } from '../shared/followMerges';
import { updateMatchingTasks } from '../tasks/writeTasks';

/** Everything about an outlet that its open tasks depend on. */
export function getTaskState(outlet: Outlet) {
  return {
    fields: getTaskOutletFields(outlet),
    mergedInto: outlet.merged_into,
    isClosed: outlet.is_archived || outlet.status === 'rejected',
  };
}

async function fetchTaskState(outletId: string) {
  const outlet = await requireRecord('outlets', outletId);
  const survivor = await followMerges(outlet);
  return { orgId: outlet.org_id, ...getTaskState(survivor) };
}

/**
 * Copies the outlet's present details, or those of its merge survivor, to its open tasks. A closed
 * outlet's tasks are cancelled, except one in progress, which the worker may still finish.
 */
export async function updateOutletTasks(outletId: string): Promise<void> {
  const state = await fetchTaskState(outletId);
  const openTasks = queryOrganisation('tasks', state.orgId)
    .where('outlet_id', '==', outletId)
    .where('status', 'in', OPEN_TASK_STATUSES);

  await updateMatchingTasks(openTasks, (task): Task | null => {
    if (task.outlet_id !== outletId || !isOpenTask(task)) return null;
    const isCancelled = state.isClosed && task.status !== 'in_progress';
    return { ...task, ...state.fields, status: isCancelled ? 'cancelled' : task.status };
  });
  // The trigger of a later edit may have finished first, and its values were just overwritten.
  if (!isEqual(state, await fetchTaskState(outletId))) await updateOutletTasks(outletId);
}
