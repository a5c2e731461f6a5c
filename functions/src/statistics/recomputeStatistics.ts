import { getDay, getInstantRange, getMonth } from '@shelfroute/core/days';
import { parseDailyTotals } from '@shelfroute/core/records/workerStats';
import { sumTaskTotals } from '@shelfroute/core/statistics';
import { groupBy, uniq } from 'es-toolkit';
import { getFirestore, type WriteBatch } from 'firebase-admin/firestore';

import {
  fetchOrganisation,
  fetchRecord,
  fetchRecords,
  getReference,
  queryOrganisation,
  requireRecord,
} from '../shared/collections';
import { awaitConditionalWrite } from '../shared/precondition';
import type { StatisticsMarker } from '../shared/serverRecords';
import { getStatsId, toWorkerStats } from './workerStats';

/** Bounds one invocation. The days that remain in the marker trigger the next one. */
const MAX_DAY_COUNT = 62;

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
 * Recomputes the days that a marker lists. It takes no lock, so it never delays a task write: it
 * proceeds only while the marker has the given `nonce`, and a changed marker has its own event.
 */
export async function recomputeStatistics({ id, nonce }: StatisticsMarker): Promise<void> {
  const snapshot = await getReference('statisticsMarkers', id).get();
  const marker = snapshot.data();
  if (marker?.nonce !== nonce) return;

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
  await awaitConditionalWrite(batch.commit());
}
