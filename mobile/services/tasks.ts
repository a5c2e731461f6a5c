import { getInstantRange } from '@shelfroute/core/days';
import type { TaskStatus } from '@shelfroute/core/records/task';

import { getStoredTask, listStoredTasks, type StoredTask } from '../database/tasks';
import type { LocalTask } from '../types/records';
import type { SqlExecutor } from '../types/sql';

function getLocalStatus(stored: StoredTask): TaskStatus {
  const { task, latestVisit } = stored;
  if (!latestVisit) return task.status;
  if (latestVisit.finished_at === null) return 'in_progress';
  const isReviewed = task.status === 'approved' || task.status === 'returned';
  if (isReviewed && task.current_visit_id === latestVisit.id) return task.status;
  if (latestVisit.review?.status === 'returned' || task.status === 'approved') return task.status;
  // A task that was moved to another outlet during the visit still has to be done.
  if (latestVisit.review?.flags.includes('task_changed') && !isWithdrawn(stored))
    return task.status;
  return latestVisit.review?.status ?? 'submitted';
}

function isWithdrawn({ task, isRemoved }: StoredTask): boolean {
  return isRemoved || task.status === 'cancelled';
}

function getChange(stored: StoredTask): LocalTask['change'] {
  const { task, latestVisit } = stored;
  if (!latestVisit || !isWithdrawn(stored)) return null;
  const { review } = latestVisit;
  if (review && (review.status === 'returned' || !review.flags.includes('task_changed')))
    return null;
  return task.status === 'cancelled' ? 'cancelled' : 'reassigned';
}

/** Returns null for a withdrawn task, unless the worker has a visit for it to finish or follow. */
function toLocalTask(stored: StoredTask): LocalTask | null {
  const change = getChange(stored);
  if (isWithdrawn(stored) && !change) return null;
  return {
    ...stored.task,
    status: getLocalStatus(stored),
    visit_id: stored.latestVisit?.id ?? null,
    is_visit_open: stored.latestVisit?.finished_at === null,
    change,
  };
}

export async function getTask(sql: SqlExecutor, taskId: string): Promise<LocalTask | null> {
  const stored = await getStoredTask(sql, taskId);
  return stored && toLocalTask(stored);
}

export async function listTasks(sql: SqlExecutor): Promise<LocalTask[]> {
  return (await listStoredTasks(sql)).flatMap((stored) => toLocalTask(stored) ?? []);
}

/** Returns, by planned time, the tasks that are due or were finished on `day`, and all open ones. */
export async function listTasksOfDay(sql: SqlExecutor, day: string, timeZone: string) {
  const { start, end } = getInstantRange({ from: day, to: day }, timeZone);
  return (await listStoredTasks(sql)).flatMap((stored) => {
    const task = toLocalTask(stored);
    if (!task) return [];
    const isDue = task.due_from < end && task.due_to >= start;
    const isOpen = task.status === 'in_progress' || task.status === 'returned';
    const wasFinished = (stored.latestVisit?.finished_at ?? -Infinity) >= start;
    return isDue || isOpen || wasFinished ? [task] : [];
  });
}

export async function listTasksAfterDay(sql: SqlExecutor, day: string, timeZone: string) {
  const { end } = getInstantRange({ from: day, to: day }, timeZone);
  return (await listTasks(sql)).filter((task) => task.due_from >= end);
}

/** Returns, latest first, the tasks that were due before `day` and were never started. */
export async function listOverdueTasks(sql: SqlExecutor, day: string, timeZone: string) {
  const { start } = getInstantRange({ from: day, to: day }, timeZone);
  return (await listTasks(sql))
    .filter(({ due_to, status }) => due_to < start && (status === 'missed' || status === 'planned'))
    .reverse();
}
