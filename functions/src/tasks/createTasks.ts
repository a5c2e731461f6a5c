import { createTasksContract } from '@shelfroute/core/callables/tasks';
import type { Task } from '@shelfroute/core/records/task';
import { createTask } from '@shelfroute/core/taskEdits';

import { MANAGER_ROLES } from '../shared/access';
import { defineCallable } from '../shared/defineCallable';
import { deriveId } from '../shared/deriveId';
import { loadAssignments } from './loadAssignments';
import { writeTasks } from './writeTasks';

export const createTasks = defineCallable(
  createTasksContract,
  { roles: MANAGER_ROLES },
  async ({ request_id, tasks }, caller) => {
    const tasksById = new Map<string, Task>();
    for (const assignment of await loadAssignments(caller, tasks)) {
      const id = deriveId(caller.org_id, request_id, assignment.details);
      tasksById.set(id, createTask(id, assignment, Date.now()));
    }
    const created_count = await writeTasks(
      [...tasksById.keys()],
      (stored, id) => stored ?? tasksById.get(id) ?? null,
    );
    return { created_count, existing_count: tasks.length - created_count };
  },
);
