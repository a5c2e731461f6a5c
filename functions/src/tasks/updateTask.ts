import { updateTaskContract } from '@shelfroute/core/callables/tasks';
import { editTask } from '@shelfroute/core/taskEdits';

import { assertAccess, MANAGER_ROLES } from '../shared/access';
import { requireRecord, runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { loadAssignment } from './loadAssignments';
import { writeTaskChanges } from './writeTasks';

export const updateTask = defineCallable(
  updateTaskContract,
  { roles: MANAGER_ROLES },
  async ({ id, ...details }, caller) => {
    const assignment = await loadAssignment(caller, details);
    await runTransaction(async (transaction) => {
      const before = await requireRecord('tasks', id, transaction);
      assertAccess(caller, before);
      writeTaskChanges(transaction, [{ before, after: editTask(before, assignment, Date.now()) }]);
    });
    return {};
  },
);
