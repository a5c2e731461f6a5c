import { getCollection } from '@shelfroute/client/queries';
import { DAY_MS } from '@shelfroute/core/days';
import type { Task } from '@shelfroute/core/records/task';
import { and, or, query, where } from 'firebase/firestore';

import { setSetting } from '../../database/settings';
import { getEarliestUnprocessedDueTo, replaceTasks } from '../../database/tasks';
import type { SqlExecutor } from '../../types/sql';
import { notifyUser } from '../notifications';
import { listTasks } from '../tasks';
import type { UserContext } from '../userContext';
import type { RunFeed } from './Feed';
import { consumeQuery } from './listen';
import { downloadMissingTemplates } from './templateFeed';

export const RECENT_TASK_PERIOD_MS = 2 * DAY_MS;

async function listChangedTaskIds(sql: SqlExecutor): Promise<string[]> {
  return (await listTasks(sql)).filter((task) => task.change).map((task) => task.id);
}

/** Stores the server's list of the worker's tasks, and reports one withdrawn during a visit. */
export async function storeTasks(context: UserContext, tasks: readonly Task[]): Promise<void> {
  const hasNewChange = await context.database.write(['tasks', 'cursors'], async (sql) => {
    const knownIds = await listChangedTaskIds(sql);
    await replaceTasks(sql, tasks);
    await setSetting(sql, 'has_tasks', true);
    await setSetting(sql, 'last_sync_at', Date.now());
    return (await listChangedTaskIds(sql)).some((id) => !knownIds.includes(id));
  });
  if (hasNewChange) await notifyUser(context, 'taskChanged');
}

export const receiveTasks: RunFeed = async (context, signal) => {
  const { database, firebase, orgId, userId } = context;
  // The range covers every task with unsent work, so such a task leaves it only by reassignment.
  const earliestDueTo = Math.min(
    Date.now() - RECENT_TASK_PERIOD_MS,
    (await database.read(getEarliestUnprocessedDueTo)) ?? Infinity,
  );
  const tasksQuery = query(
    getCollection(firebase.firestore, 'tasks'),
    and(
      where('org_id', '==', orgId),
      where('assignee_id', '==', userId),
      or(where('due_to', '>=', earliestDueTo), where('status', 'in', ['in_progress', 'returned'])),
    ),
  );
  await consumeQuery(signal, tasksQuery, async (tasks) => {
    // Templates come first, so that every listed task can be started offline.
    await downloadMissingTemplates(context, tasks);
    if (!signal.aborted) await storeTasks(context, tasks);
  });
};
