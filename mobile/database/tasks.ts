import type { Task } from '@shelfroute/core/records/task';

import type { LocalVisit } from '../types/records';
import type { SqlExecutor } from '../types/sql';
import { JSON_LIST, selectNumber, upsertRows } from './rows';

export interface StoredTask {
  task: Task;
  /** Whether the server stopped listing the task for this worker. */
  isRemoved: boolean;
  latestVisit: Pick<LocalVisit, 'id' | 'finished_at' | 'review'> | null;
}

interface TaskRow {
  record: string;
  is_removed: number;
  visit_id: string | null;
  finished_at: number | null;
  review: string | null;
}

const SELECT_TASKS = `
  SELECT tasks.record, is_removed, visits.id AS visit_id, finished_at, review
  FROM tasks LEFT JOIN visits ON visits.id = (
    SELECT id FROM visits WHERE task_id = tasks.id ORDER BY sequence DESC LIMIT 1
  )`;
const UNPROCESSED_TASK_IDS = '(SELECT task_id FROM visits WHERE review IS NULL)';

function toStoredTask({ record, is_removed, visit_id, finished_at, review }: TaskRow): StoredTask {
  return {
    task: JSON.parse(record) as Task,
    isRemoved: is_removed === 1,
    latestVisit: visit_id
      ? { id: visit_id, finished_at, review: JSON.parse(review ?? 'null') as LocalVisit['review'] }
      : null,
  };
}

export async function listStoredTasks(sql: SqlExecutor): Promise<StoredTask[]> {
  const rows = await sql.getAll<TaskRow>(`${SELECT_TASKS} ORDER BY due_from, due_to, tasks.id`);
  return rows.map(toStoredTask);
}

export async function getStoredTask(sql: SqlExecutor, taskId: string): Promise<StoredTask | null> {
  const [row] = await sql.getAll<TaskRow>(`${SELECT_TASKS} WHERE tasks.id = ?`, [taskId]);
  return row ? toStoredTask(row) : null;
}

export function saveTasks(sql: SqlExecutor, tasks: readonly Task[]): Promise<void> {
  const rows = tasks.map((task) => ({
    id: task.id,
    origin: task.origin,
    due_from: task.due_from,
    due_to: task.due_to,
    is_removed: false,
    record: JSON.stringify(task),
  }));
  return upsertRows(sql, 'tasks', rows);
}

/**
 * Makes `tasks` the worker's tasks. An omitted task that has a visit is marked as removed instead
 * of deleted, and an unplanned one stays as it is until the server has processed its visit.
 */
export async function replaceTasks(sql: SqlExecutor, tasks: readonly Task[]): Promise<void> {
  await saveTasks(sql, tasks);
  await sql.run(
    `UPDATE tasks SET is_removed = 1 WHERE id NOT IN ${JSON_LIST}
       AND NOT (origin = 'unplanned' AND id IN ${UNPROCESSED_TASK_IDS})`,
    [JSON.stringify(tasks.map((task) => task.id))],
  );
  await sql.run('DELETE FROM tasks WHERE is_removed AND id NOT IN (SELECT task_id FROM visits)');
}

/** Returns the earliest `due_to` of tasks with a visit unprocessed or finished since `finishedAt`. */
export function getEarliestVisitedDueTo(sql: SqlExecutor, finishedAt: number) {
  return selectNumber(
    sql,
    `SELECT min(due_to) AS value FROM tasks
     WHERE id IN (SELECT task_id FROM visits WHERE review IS NULL OR finished_at >= ?)`,
    [finishedAt],
  );
}

export async function deleteRemovedTasksBefore(sql: SqlExecutor, dueTo: number): Promise<void> {
  await sql.run(
    `DELETE FROM tasks WHERE is_removed AND due_to < ? AND id NOT IN ${UNPROCESSED_TASK_IDS}`,
    [dueTo],
  );
}

export async function deleteTask(sql: SqlExecutor, taskId: string): Promise<void> {
  await sql.run('DELETE FROM tasks WHERE id = ?', [taskId]);
}
