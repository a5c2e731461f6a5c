import { getCollection } from '@shelfroute/client/queries';
import { DAY_MS } from '@shelfroute/core/days';
import type { Task } from '@shelfroute/core/records/task';
import { and, or, query, where } from 'firebase/firestore';

import { setSetting } from '../../database/settings';
import { getEarliestVisitedDueTo, replaceTasks } from '../../database/tasks';
import type { SqlExecutor } from '../../types/sql';
import { notifyUser } from '../notifications';
import { listTasks } from '../tasks';
import type { UserContext } from '../userContext';
import { repeatDiscards } from '../visits/discardVisit';
import type { RunFeed } from './Feed';
import { consumeQuery } from './listen';
import { downloadMissingTemplates } from './templateFeed';

const RECENT_TASK_PERIOD_MS = 2 * DAY_MS;

async function listChangedTaskIds(sql: SqlExecutor): Promise<string[]> {
  const tasks = await listTasks(sql);
  // An unplanned task is also withdrawn when the worker discards its visit, which is no news.
  return tasks.filter((task) => task.change && task.origin === 'planned').map((task) => task.id);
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

/** The range covers every task being worked on, so such a task leaves it only by reassignment. */
async function getRangeStart({ database }: UserContext): Promise<number> {
  const recentStart = Date.now() - RECENT_TASK_PERIOD_MS;
  const visitedDueTo = await database.read((sql) => getEarliestVisitedDueTo(sql, recentStart));
  return Math.min(recentStart, visitedDueTo ?? Infinity);
}

/** Resolves when `signal` aborts, or when the worker has visited a task due before the range. */
async function receiveTaskRange(context: UserContext, signal: AbortSignal): Promise<void> {
  const { firebase, orgId, userId } = context;
  const rangeStart = await getRangeStart(context);
  const rangeController = new AbortController();
  const tasksQuery = query(
    getCollection(firebase.firestore, 'tasks'),
    and(
      where('org_id', '==', orgId),
      where('assignee_id', '==', userId),
      or(where('due_to', '>=', rangeStart), where('status', 'in', ['in_progress', 'returned'])),
    ),
  );
  const rangeSignal = AbortSignal.any([signal, rangeController.signal]);
  await consumeQuery(rangeSignal, tasksQuery, async (tasks) => {
    // Templates come first, so that every listed task can be started offline.
    await downloadMissingTemplates(context, tasks);
    if ((await getRangeStart(context)) < rangeStart) rangeController.abort();
    if (rangeSignal.aborted) return;
    await storeTasks(context, tasks);
    await repeatDiscards(context, tasks);
  });
}

export const receiveTasks: RunFeed = async (context, signal) => {
  while (!signal.aborted) await receiveTaskRange(context, signal);
};
