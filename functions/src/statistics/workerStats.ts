import type { TaskTotals, WorkerStats } from '@shelfroute/core/records/workerStats';
import { createEmptyTotals } from '@shelfroute/core/statistics';
import { isEqual, omitBy } from 'es-toolkit';

import { deriveId } from '../shared/deriveId';

export type StatsKey = Pick<WorkerStats, 'org_id' | 'worker_id' | 'region' | 'month'>;

export function getStatsId({ org_id, worker_id, region, month }: StatsKey): string {
  return deriveId(org_id, worker_id, region, month);
}

export function toWorkerStats(
  key: StatsKey,
  workerName: string,
  totalsByDay: Record<string, TaskTotals>,
) {
  const days = omitBy(totalsByDay, (totals) => isEqual(totals, createEmptyTotals()));
  return { ...key, id: getStatsId(key), worker_name: workerName, days_json: JSON.stringify(days) };
}
