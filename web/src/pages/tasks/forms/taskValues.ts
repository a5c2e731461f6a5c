import { MAX_TASKS_PER_ASSIGNMENT, type TaskDetails } from '@shelfroute/core/callables/tasks';
import { addDays, getDay, getTimeOfDay, toInstant } from '@shelfroute/core/days';
import { idSchema } from '@shelfroute/core/records/fields';
import type { Task } from '@shelfroute/core/records/task';

import {
  type FieldErrors,
  getOutletsError,
  getWorkErrors,
  toWorkDetails,
  type WorkValues,
} from './workValues';

export const DEFAULT_TIMES = { time_from: '09:00', time_to: '18:00' };

/** Days and times are in the organisation's time zone, whatever the browser's is. */
export interface TaskValues extends WorkValues {
  assignee_id: string | null;
  outlet_ids: string[];
  day_from: string;
  time_from: string;
  day_to: string;
  time_to: string;
}

/** Returns today, or tomorrow once today's default window has ended. */
export function getDefaultDay(now: number, timeZone: string): string {
  const today = getDay(now, timeZone);
  return getTimeOfDay(now, timeZone) < DEFAULT_TIMES.time_to ? today : addDays(today, 1);
}

export function toTaskValues(task: Task, timeZone: string): TaskValues {
  return {
    ...toWorkDetails(task),
    assignee_id: task.assignee_id,
    outlet_ids: [task.outlet_id],
    day_from: getDay(task.due_from, timeZone),
    time_from: getTimeOfDay(task.due_from, timeZone),
    day_to: getDay(task.due_to, timeZone),
    time_to: getTimeOfDay(task.due_to, timeZone),
  };
}

function getDueWindow(values: TaskValues, timeZone: string) {
  return {
    due_from: toInstant(values.day_from, values.time_from, timeZone),
    due_to: toInstant(values.day_to, values.time_to, timeZone),
  };
}

/** A window that ends before `earliestEnd` is refused. */
export function getTaskErrors(
  values: TaskValues,
  timeZone: string,
  earliestEnd: number,
): FieldErrors {
  const hasTimes = values.time_from !== '' && values.time_to !== '';
  const window = hasTimes ? getDueWindow(values, timeZone) : null;
  return {
    ...getWorkErrors(values),
    assignee_id: !values.assignee_id && 'worker',
    outlet_ids: getOutletsError(values.outlet_ids, MAX_TASKS_PER_ASSIGNMENT),
    time_from: !values.time_from && 'time',
    time_to: !values.time_to && 'time',
    day_to:
      window !== null &&
      (window.due_to <= window.due_from
        ? 'windowOrder'
        : window.due_to < earliestEnd && 'windowEnded'),
  };
}

/** Returns one task per outlet. `values` must have passed `getTaskErrors`. */
export function toTaskDetails(values: TaskValues, timeZone: string): TaskDetails[] {
  const details = {
    ...toWorkDetails(values),
    ...getDueWindow(values, timeZone),
    assignee_id: idSchema.parse(values.assignee_id),
  };
  return values.outlet_ids.map((outlet_id) => ({ ...details, outlet_id }));
}
