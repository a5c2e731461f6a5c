import { discardVisitContract } from '@shelfroute/core/callables/visits';
import { AppError } from '@shelfroute/core/errors';
import { isTaskOfVisit, undoTaskStart } from '@shelfroute/core/taskTransitions';

import { fetchRecord, getReference, runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { writeTaskChanges } from '../tasks/writeTasks';

export const discardVisit = defineCallable(
  discardVisitContract,
  { roles: ['worker'] },
  async ({ visit_id }, caller) => {
    await runTransaction(async (transaction) => {
      const visit = await fetchRecord('visits', visit_id, transaction);
      if (!visit) return;
      if (visit.owner_id !== caller.id)
        throw new AppError('forbidden', `visit ${visit_id} does not belong to user ${caller.id}`);
      if (visit.finished_at !== null)
        throw new AppError('visit_finished', `visit ${visit_id} is finished and read-only`);

      const task = await fetchRecord('tasks', visit.task_id, transaction);
      transaction.delete(getReference('visits', visit_id));
      if (task && isTaskOfVisit(task, visit))
        writeTaskChanges(transaction, [{ before: task, after: undoTaskStart(task, visit) }]);
    });
    return {};
  },
);
