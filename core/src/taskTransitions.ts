import { HOUR_MS } from './days';
import { getTrustedDurationS, getTrustedStart } from './deviceClock';
import { AppError } from './errors';
import type { Task, TaskResult } from './records/task';
import type { User } from './records/user';
import type { DeviceVisit, ReviewFlag, Visit } from './records/visit';
import { isOnTime } from './statistics';
import { UNSTARTED_TASK_FIELDS } from './taskEdits';
import { getTaskAssigneeFields, getTaskOutletFields, type TaskOutlet } from './taskFields';

const UNPLANNED_WINDOW_MS = HOUR_MS;

export type VisitFigures = Pick<TaskResult, 'order_total_cents' | 'out_of_stock_count'>;

/** An unplanned visit chooses its own `task_id`, which may name a task that is not its owner's. */
export function isTaskOfVisit(task: Task, visit: DeviceVisit): boolean {
  return task.org_id === visit.org_id && task.assignee_ids.includes(visit.owner_id);
}

/** Returns the unstarted task of an unplanned visit. It belongs to the day of the visit. */
export function createUnplannedTask(
  visit: DeviceVisit,
  outlet: TaskOutlet,
  owner: User,
  receivedAt: number,
): Task {
  const startedAt = getTrustedStart(visit, receivedAt);
  return {
    ...getTaskOutletFields(outlet),
    ...getTaskAssigneeFields(owner),
    ...UNSTARTED_TASK_FIELDS,
    id: visit.task_id,
    org_id: visit.org_id,
    template_id: visit.template_id,
    template_version: visit.template_version,
    steps: visit.steps,
    instructions: '',
    due_from: startedAt,
    due_to: startedAt + UNPLANNED_WINDOW_MS,
    origin: 'unplanned',
    plan_id: null,
    created_at: receivedAt,
  };
}

/**
 * Returns the reason why a visit must not move its task, or null if it may. `outletIds` are the
 * visited outlet and those merged into it.
 */
export function getTaskConflict(
  task: Task,
  visit: DeviceVisit,
  outletIds: readonly string[],
): ReviewFlag | null {
  const isChanged =
    task.status === 'cancelled' ||
    task.assignee_id !== visit.owner_id ||
    !outletIds.includes(task.outlet_id);
  if (isChanged) return 'task_changed';
  return task.status === 'submitted' || task.status === 'approved' ? 'duplicate_visit' : null;
}

/** Only a visit that replaces the returned one reopens a returned task; an older start does not. */
export function startTask(task: Task, visit: DeviceVisit): Task {
  const isReopened =
    task.status === 'returned' && visit.previous_visit_id === task.current_visit_id;
  if (task.status !== 'planned' && task.status !== 'missed' && !isReopened) return task;
  return { ...task, status: 'in_progress', current_visit_id: visit.id };
}

/** Reverses `startTask`. An unplanned task exists only for its visit, and is deleted with it. */
export function undoTaskStart(task: Task, visit: DeviceVisit): Task {
  if (task.status !== 'in_progress' || task.current_visit_id !== visit.id) return task;
  const unstarted = { ...task, current_visit_id: visit.previous_visit_id };
  if (visit.previous_visit_id) return { ...unstarted, status: 'returned' };
  return task.origin === 'unplanned'
    ? { ...unstarted, status: 'cancelled', is_deleted: true }
    : { ...unstarted, status: 'planned' };
}

/** Makes a finished visit the current one of its task. */
export function submitTask(task: Task, visit: Visit, figures: VisitFigures): Task {
  const first_started_at = task.first_started_at ?? getTrustedStart(visit, visit.received_at);
  return {
    ...task,
    status: 'submitted',
    current_visit_id: visit.id,
    first_started_at,
    result: {
      ...figures,
      outcome: visit.outcome,
      duration_s: getTrustedDurationS(visit, visit.received_at),
      is_late: !isOnTime({ first_started_at, due_to: task.due_to }),
    },
  };
}

/** Approval makes the visit current and its owner the assignee, whatever happened to the task. */
export function approveTask(task: Task, visit: Visit, figures: VisitFigures): Task {
  if (task.status === 'approved') {
    const message = `task ${task.id} has the approved visit ${task.current_visit_id}`;
    throw new AppError('task_already_approved', message);
  }
  const owner = { id: visit.owner_id, full_name: visit.owner_name };
  return {
    ...submitTask(task, visit, figures),
    ...getTaskAssigneeFields(owner, task.assignee_ids),
    status: 'approved',
    is_deleted: false,
    manager_comment: null,
  };
}

/** Returning a visit that is not the task's current one leaves the task as it is. */
export function returnTask(task: Task, visit: Visit, comment: string): Task {
  if (task.status !== 'submitted' || task.current_visit_id !== visit.id) return task;
  return { ...task, status: 'returned', manager_comment: comment, result: null };
}
