import type { Outlet } from './records/outlet';
import type { Task, TaskStatus } from './records/task';
import type { User } from './records/user';

/** Statuses in which a worker can still do the task. Other tasks are history. */
export const OPEN_TASK_STATUSES: readonly TaskStatus[] = ['planned', 'in_progress', 'returned'];

export function isOpenTask(task: Pick<Task, 'status'>): boolean {
  return OPEN_TASK_STATUSES.includes(task.status);
}

export type TaskOutlet = Pick<Outlet, 'id' | 'region' | 'name' | 'address' | 'lat' | 'lon'>;

/** Returns the fields that a task copies from its outlet. */
export function getTaskOutletFields(outlet: TaskOutlet) {
  return {
    region: outlet.region,
    outlet_id: outlet.id,
    outlet_name: outlet.name,
    outlet_address: outlet.address,
    outlet_lat: outlet.lat,
    outlet_lon: outlet.lon,
  };
}

/** Returns the fields that assign a task to `assignee` and keep its earlier assignees. */
export function getTaskAssigneeFields(
  assignee: Pick<User, 'id' | 'full_name'>,
  earlierAssigneeIds: readonly string[] = [],
) {
  return {
    assignee_id: assignee.id,
    assignee_name: assignee.full_name,
    assignee_ids: [...new Set([...earlierAssigneeIds, assignee.id])],
  };
}
