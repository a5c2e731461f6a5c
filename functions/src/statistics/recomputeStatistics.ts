import { getDay, getInstantRange, getMonth } from '@shelfroute/core/days';
import type { Task } from '@shelfroute/core/records/task';
import {
  parseDailyTotals,
  type TaskTotals,
  type WorkerStats,
} from '@shelfroute/core/records/workerStats';
import { createEmptyTotals, sumTaskTotals } from '@shelfroute/core/statistics';
import { groupBy, isEqual, mapValues, omitBy, uniq } from 'es-toolkit';
import { getFirestore, GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';

import {
  fetchOrganisation,
  fetchRecord,
  fetchRecords,
  getReference,
  queryOrganisation,
  requireRecord,
} from '../shared/collections';
import { deriveId } from '../shared/deriveId';
import type { StatisticsMarker } from '../shared/serverRecords';

/** Bounds one invocation. The days that remain in the marker trigger the next one. */
const MAX_DAY_COUNT = 62;

type StatsKey = Pick<WorkerStats, 'org_id' | 'worker_id' | 'region' | 'month'>;

function getStatsId({ org_id, worker_id, region, month }: StatsKey): string {
  return deriveId(org_id, worker_id, region, month);
}

function toWorkerStats(key: StatsKey, workerName: string, totalsByDay: Record<string, TaskTotals>) {
  const days = omitBy(totalsByDay, (totals) => isEqual(totals, createEmptyTotals()));
  return { ...key, id: getStatsId(key), worker_name: workerName, days_json: JSON.stringify(days) };
}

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

async function sumDay(marker: StatisticsMarker, day: string, timeZone: string) {
  const { start, end } = getInstantRange({ from: day, to: day }, timeZone);
  const tasks = await fetchRecords(
    queryOrganisation('tasks', marker.org_id)
      .where('assignee_id', '==', marker.worker_id)
      .where('region', '==', marker.region)
      .where('due_from', '>=', start)
      .where('due_from', '<', end),
  );
  return sumTaskTotals(tasks);
}

async function writeDays(
  batch: WriteBatch,
  marker: StatisticsMarker,
  days: string[],
  timeZone: string,
): Promise<void> {
  const { org_id, worker_id, region } = marker;
  const worker = await requireRecord('users', worker_id);
  for (const [month, monthDays] of Object.entries(groupBy(days, getMonth))) {
    const key = { org_id, worker_id, region, month };
    const stored = await fetchRecord('workerStats', getStatsId(key));
    const totalsByDay = stored ? parseDailyTotals(stored) : {};
    await Promise.all(
      monthDays.map(async (day) => {
        totalsByDay[day] = await sumDay(marker, day, timeZone);
      }),
    );
    const stats = toWorkerStats(key, worker.full_name, totalsByDay);
    batch.set(getReference('workerStats', stats.id), stats);
  }
}

/**
 * Recomputes the days that a marker lists. It takes no lock, so it never delays a task write:
 * the result commits only if the marker is unchanged, and a changed marker has its own event.
 */
export async function recomputeStatistics(markerId: string): Promise<void> {
  const snapshot = await getReference('statisticsMarkers', markerId).get();
  const marker = snapshot.data();
  if (!marker) return;

  const { time_zone } = await fetchOrganisation(marker.org_id);
  const days = uniq(marker.instants.map((instant) => getDay(instant, time_zone))).slice(
    0,
    MAX_DAY_COUNT,
  );
  const instants = marker.instants.filter((instant) => !days.includes(getDay(instant, time_zone)));

  const batch = getFirestore().batch();
  await writeDays(batch, marker, days, time_zone);
  const precondition = { lastUpdateTime: snapshot.updateTime };
  if (instants.length === 0) batch.delete(snapshot.ref, precondition);
  else batch.update(snapshot.ref, { instants }, precondition);
  try {
    await batch.commit();
  } catch (error) {
    const { code } = error as { code?: GrpcStatus };
    if (code !== GrpcStatus.FAILED_PRECONDITION && code !== GrpcStatus.NOT_FOUND) throw error;
  }
}
