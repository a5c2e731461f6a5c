import { cancelTasksContract } from '@shelfroute/core/callables/tasks';
import { AppError } from '@shelfroute/core/errors';
import type { Task } from '@shelfroute/core/records/task';
import { cancelTask, deleteTask } from '@shelfroute/core/taskEdits';

import { assertAccess, MANAGER_ROLES } from '../shared/access';
import { fetchRecordsById } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { writeTasks } from './writeTasks';

export const cancelTasks = defineCallable(
  cancelTasksContract,
  { roles: MANAGER_ROLES },
  async ({ task_ids, is_deleted }, caller) => {
    function getNextTask(task: Task | undefined, id: string): Task {
      if (!task) throw new AppError('not_found', `tasks/${id} does not exist`);
      assertAccess(caller, task);
      return is_deleted ? deleteTask(task) : cancelTask(task);
    }

    // The write may take two transactions, so every task is checked before the first one.
    const tasksById = await fetchRecordsById('tasks', task_ids);
    for (const id of task_ids) getNextTask(tasksById.get(id), id);
    await writeTasks(task_ids, getNextTask);
    return {};
  },
);
