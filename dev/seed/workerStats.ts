import { getDay, getMonth } from '@shelfroute/core/days';
import type { Task } from '@shelfroute/core/records/task';
import type { WorkerStats } from '@shelfroute/core/records/workerStats';
import { sumTaskTotals } from '@shelfroute/core/statistics';
import {
  getStatsId,
  type StatsKey,
  toWorkerStats,
} from '@shelfroute/functions/statistics/workerStats';
import { groupBy, mapValues } from 'es-toolkit';

/** Returns the statistics documents of a complete set of tasks, for loading data in bulk. */
export function buildWorkerStats(tasks: readonly Task[], timeZone: string): WorkerStats[] {
  const getTaskDay = (task: Task) => getDay(task.due_from, timeZone);
  const getKey = (task: Task): StatsKey => ({
    org_id: task.org_id,
    worker_id: task.assignee_id,
    region: task.region,
    month: getMonth(getTaskDay(task)),
  });
  return Object.values(groupBy(tasks, (task) => getStatsId(getKey(task)))).map((group) => {
    const task = group[0] as Task;
    const totalsByDay = mapValues(groupBy(group, getTaskDay), sumTaskTotals);
    return toWorkerStats(getKey(task), task.assignee_name, totalsByDay);
  });
}
