import { MAX_TASKS_PER_REQUEST } from '@shelfroute/core/callables/tasks';
import type { Task } from '@shelfroute/core/records/task';
import { sumTaskTotals } from '@shelfroute/core/statistics';
import { chunk, compact, isEqual } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { fetchRecordsById, getReference, runTransaction } from '../shared/collections';
import { markStaleDays, type StaleDays } from '../statistics/markers';

interface TaskChange {
  /** The task as this transaction read it; undefined for a new task. */
  before: Task | undefined;
  after: Task;
}

function toStaleDays({ org_id, assignee_id, region, due_from }: Task): StaleDays {
  return { org_id, worker_id: assignee_id, region, instants: [due_from] };
}

function listStaleDays({ before, after }: TaskChange): StaleDays[] {
  const hasSameStatistics =
    before &&
    isEqual(toStaleDays(before), toStaleDays(after)) &&
    isEqual(sumTaskTotals([before]), sumTaskTotals([after]));
  return hasSameStatistics ? [] : compact([before, after]).map(toStaleDays);
}

/**
 * Every task is written through this function. It marks the affected statistics as stale in the
 * same transaction, so they are recomputed even if the process ends right after the commit.
 * Returns the number of tasks that differ from their stored state.
 */
export function writeTaskChanges(transaction: Transaction, changes: readonly TaskChange[]): number {
  const effectiveChanges = changes.filter(({ before, after }) => !isEqual(before, after));
  for (const { after } of effectiveChanges) transaction.set(getReference('tasks', after.id), after);
  markStaleDays(transaction, effectiveChanges.flatMap(listStaleDays));
  return effectiveChanges.length;
}

/**
 * Stores the result of `getNextTask` for each id, in transactions that each hold a full request.
 * A null result skips the task. Returns the number of tasks written.
 */
export async function writeTasks(
  taskIds: readonly string[],
  getNextTask: (stored: Task | undefined, id: string) => Task | null,
): Promise<number> {
  let writtenCount = 0;
  for (const ids of chunk([...new Set(taskIds)], MAX_TASKS_PER_REQUEST)) {
    writtenCount += await runTransaction(async (transaction) => {
      const tasksById = await fetchRecordsById('tasks', ids, transaction);
      const changes = ids.flatMap((id) => {
        const before = tasksById.get(id);
        const after = getNextTask(before, id);
        return after ? [{ before, after }] : [];
      });
      return writeTaskChanges(transaction, changes);
    });
  }
  return writtenCount;
}

/**
 * Applies `getNextTask` to the tasks that match `query`. Each is read again in a transaction and
 * may no longer match by then, so `getNextTask` checks it and returns null to skip it.
 */
export async function updateMatchingTasks(
  query: Query<Task>,
  getNextTask: (task: Task) => Task | null,
): Promise<number> {
  const { docs } = await query.select().get();
  const taskIds = docs.map((document) => document.id);
  return writeTasks(taskIds, (task) => (task ? getNextTask(task) : null));
}
