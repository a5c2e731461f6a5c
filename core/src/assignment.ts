import type { TaskDetails } from './callables/tasks';
import { AppError } from './errors';
import type { Outlet } from './records/outlet';
import type { Template } from './records/template';
import type { User } from './records/user';

/** A task's details with the records that they refer to. */
export interface Assignment {
  details: Pick<TaskDetails, 'steps' | 'instructions' | 'due_from' | 'due_to'>;
  outlet: Outlet;
  assignee: User;
  /** The latest version; null without a questionnaire step. */
  template: Template | null;
}

export function isActiveWorker(user: User): boolean {
  return user.active && user.role === 'worker';
}

/** A pending outlet can be visited only by its creator. */
export function canVisitOutlet(outlet: Outlet, workerId: string): boolean {
  const isOwnPending = outlet.status === 'pending' && outlet.owner_id === workerId;
  return !outlet.is_archived && (outlet.status === 'approved' || isOwnPending);
}

export function assertActiveWorker(user: User): void {
  if (!isActiveWorker(user)) {
    const name = user.full_name;
    throw new AppError('assignee_unavailable', `user ${user.id} is not an active worker`, { name });
  }
}

function assertCanVisitOutlet(outlet: Outlet, workerId: string): void {
  if (canVisitOutlet(outlet, workerId)) return;
  throw new AppError(
    outlet.status === 'pending' && !outlet.is_archived ? 'outlet_pending' : 'outlet_unavailable',
    `outlet ${outlet.id} (${outlet.status}, is_archived ${outlet.is_archived}) cannot be assigned to ${workerId}`,
    { name: outlet.name },
  );
}

export function assertValidAssignment({ details, outlet, assignee, template }: Assignment): void {
  const { due_from, due_to, steps } = details;
  if (due_to <= due_from) {
    throw new AppError('invalid_due_window', `due_to ${due_to} must follow due_from ${due_from}`);
  }
  assertActiveWorker(assignee);
  assertCanVisitOutlet(outlet, assignee.id);
  if (steps.includes('questionnaire') && !template) {
    throw new AppError('template_required', 'the questionnaire step requires a template_id');
  }
}
