import { AppError } from '@shelfroute/core/errors';
import type { Task } from '@shelfroute/core/records/task';
import type { User } from '@shelfroute/core/records/user';
import type { Visit } from '@shelfroute/core/records/visit';
import { getTaskOutletFields } from '@shelfroute/core/taskFields';
import { approveTask, isTaskOfVisit, returnTask } from '@shelfroute/core/taskTransitions';
import type { Transaction } from 'firebase-admin/firestore';

import { assertAccess } from '../shared/access';
import { fetchRecord, getReference, requireRecord } from '../shared/collections';
import { writeTaskChanges } from '../tasks/writeTasks';
import { loadAttachments } from './loadAttachments';

/** Loads a visit that has reached review, and throws unless `reviewer` may see it. */
export async function requireVisit(transaction: Transaction, visitId: string, reviewer: User) {
  const visit = await requireRecord('visits', visitId, transaction);
  assertAccess(reviewer, visit);
  if (!visit.received_at) throw new AppError('not_found', `visit ${visitId} is not in review`);
  return visit;
}

function getReviewerFields(reviewer: User) {
  return { reviewed_by: reviewer.id, reviewed_at: Date.now() };
}

/** A task that was edited to another outlet goes back to the one that was visited. */
async function restoreOutlet(transaction: Transaction, task: Task, visit: Visit): Promise<Task> {
  if (task.outlet_id === visit.outlet_id) return task;
  const outlet = await fetchRecord('outlets', visit.outlet_id, transaction);
  if (outlet?.org_id !== task.org_id) return task;
  return { ...task, ...getTaskOutletFields(outlet), region: task.region };
}

export async function approveVisit(transaction: Transaction, visit: Visit, reviewer: User) {
  const [task, { order, figures }] = await Promise.all([
    requireRecord('tasks', visit.task_id, transaction),
    loadAttachments(transaction, visit.id),
  ]);
  assertAccess(reviewer, task);
  if (!isTaskOfVisit(task, visit)) {
    throw new AppError('forbidden', `task ${task.id} was never assigned to ${visit.owner_id}`);
  }
  const after = approveTask(await restoreOutlet(transaction, task, visit), visit, figures);
  writeTaskChanges(transaction, [{ before: task, after }]);
  transaction.update(getReference('visits', visit.id), {
    ...getReviewerFields(reviewer),
    review_status: 'approved',
    export_status: 'pending',
  });
  if (order) transaction.update(getReference('orders', visit.id), { is_approved: true });
}

export async function returnVisit(
  transaction: Transaction,
  visit: Visit,
  reviewer: User,
  comment: string,
) {
  const task = await requireRecord('tasks', visit.task_id, transaction);
  writeTaskChanges(transaction, [{ before: task, after: returnTask(task, visit, comment) }]);
  transaction.update(getReference('visits', visit.id), {
    ...getReviewerFields(reviewer),
    review_status: 'returned',
    review_comment: comment,
  });
}
