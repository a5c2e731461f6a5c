import type { Assignment } from './assignment';
import { AppError } from './errors';
import { type Task, TASK_STEPS } from './records/task';
import { getTaskAssigneeFields, getTaskOutletFields, isOpenTask } from './taskFields';

/** The state of a task that nobody has started. */
export const UNSTARTED_TASK_FIELDS = {
  status: 'planned',
  manager_comment: null,
  is_deleted: false,
  current_visit_id: null,
  first_started_at: null,
  result: null,
} satisfies Partial<Task>;

/** A manager's change to one task detaches it from its plan, which would otherwise revert it. */
const DETACHED_FROM_PLAN = { plan_id: null } satisfies Partial<Task>;

export function getAssignedFields(assignment: Assignment, earlierAssigneeIds?: readonly string[]) {
  const { details, outlet, assignee, template } = assignment;
  return {
    ...getTaskOutletFields(outlet),
    ...getTaskAssigneeFields(assignee, earlierAssigneeIds),
    template_id: template?.template_id ?? null,
    template_version: template?.version ?? null,
    steps: TASK_STEPS.filter((step) => details.steps.includes(step)),
    instructions: details.instructions,
    due_from: details.due_from,
    due_to: details.due_to,
  };
}

export function createTask(id: string, assignment: Assignment, now: number): Task {
  return {
    ...getAssignedFields(assignment),
    ...UNSTARTED_TASK_FIELDS,
    id,
    org_id: assignment.outlet.org_id,
    origin: 'planned',
    plan_id: null,
    created_at: now,
  };
}

export function isEditableTask(task: Pick<Task, 'status'>): boolean {
  return isOpenTask(task) || task.status === 'missed';
}

function assertEditable(task: Task): void {
  if (!isEditableTask(task)) {
    const name = task.outlet_name;
    throw new AppError('task_not_editable', `task ${task.id} has status ${task.status}`, { name });
  }
}

/** Another worker or outlet, or a new deadline for a missed task, makes the task planned again. */
export function editTask(task: Task, assignment: Assignment, now: number): Task {
  assertEditable(task);
  const edited = {
    ...task,
    ...getAssignedFields(assignment, task.assignee_ids),
    ...DETACHED_FROM_PLAN,
  };
  const isReplanned =
    task.status === 'missed'
      ? edited.due_to > now
      : edited.assignee_id !== task.assignee_id || edited.outlet_id !== task.outlet_id;
  if (isReplanned) {
    return { ...edited, ...UNSTARTED_TASK_FIELDS, first_started_at: task.first_started_at };
  }
  const keepsTemplateVersion = task.status !== 'planned' && edited.template_id === task.template_id;
  return keepsTemplateVersion ? { ...edited, template_version: task.template_version } : edited;
}

export function handOverTask(task: Task, assignee: Assignment['assignee']): Task {
  return { ...task, ...getTaskAssigneeFields(assignee, task.assignee_ids), ...DETACHED_FROM_PLAN };
}

export function cancelTask(task: Task): Task {
  if (task.status !== 'cancelled') assertEditable(task);
  return { ...task, status: 'cancelled', ...DETACHED_FROM_PLAN };
}

export function deleteTask(task: Task): Task {
  if (task.status !== 'planned' && !task.is_deleted) {
    const name = task.outlet_name;
    throw new AppError('task_not_planned', `task ${task.id} has status ${task.status}`, { name });
  }
  return { ...cancelTask(task), is_deleted: true };
}

export function markMissedIfOverdue(task: Task, now: number): Task {
  return task.status === 'planned' && task.due_to < now ? { ...task, status: 'missed' } : task;
}
