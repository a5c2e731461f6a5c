import type { Assignment } from './assignment';
import type { Task } from './records/task';
import { createTask, getAssignedFields, UNSTARTED_TASK_FIELDS } from './taskEdits';

interface PlanTaskInput {
  id: string;
  planId: string;
  stored: Task | undefined;
  /** What the plan requires for this id; undefined when it no longer requires a task. */
  assignment: Assignment | undefined;
  now: number;
}

/**
 * Returns the task that a plan needs under one id, or null to leave the id as it is. A plan
 * changes only its future planned tasks. It restores those that it deleted itself, and unvisited
 * ones that were cancelled with their outlet: a task that a manager cancels has no `plan_id`.
 */
export function reconcilePlanTask({
  id,
  planId,
  stored,
  assignment,
  now,
}: PlanTaskInput): Task | null {
  if (!stored) return assignment ? { ...createTask(id, assignment, now), plan_id: planId } : null;

  if (stored.plan_id !== planId) return null;
  const isFuturePlanned = stored.status === 'planned' && stored.due_from > now;
  if (!assignment)
    return isFuturePlanned ? { ...stored, status: 'cancelled', is_deleted: true } : null;

  const isRestorable = stored.status === 'cancelled' && stored.current_visit_id === null;
  if (!isFuturePlanned && !isRestorable) return null;
  return {
    ...stored,
    ...getAssignedFields(assignment, stored.assignee_ids),
    ...UNSTARTED_TASK_FIELDS,
  };
}
