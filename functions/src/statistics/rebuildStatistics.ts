import { addDays, HOUR_MS } from '@shelfroute/core/days';
import { parseDailyTotals } from '@shelfroute/core/records/workerStats';
import { chunk, range } from 'es-toolkit';

import { fetchRecords, queryOrganisation, runTransaction } from '../shared/collections';
import { markStaleDays, type StaleDays } from './markers';

const ENTRIES_PER_TRANSACTION = 100;

/** Returns an instant in each day that, in any time zone, can hold a task of `day`. */
function listNeighbouringInstants(day: string): number[] {
  // Steps of 12 hours cannot skip a day that a clock change shortens.
  return range(15).map((index) => Date.parse(addDays(day, -3)) + index * 12 * HOUR_MS);
}

async function markInTransactions(entries: readonly StaleDays[]): Promise<void> {
  for (const group of chunk(entries, ENTRIES_PER_TRANSACTION)) {
    await runTransaction(async (transaction) => markStaleDays(transaction, group));
  }
}

/** Marks all statistics of an organisation as stale, after its time zone has changed. */
export async function rebuildStatistics(orgId: string): Promise<void> {
  // Rewriting the pending markers first fails any recomputation that read the old time zone.
  await markInTransactions(await fetchRecords(queryOrganisation('statisticsMarkers', orgId)));

  const monthlyStats = await fetchRecords(queryOrganisation('workerStats', orgId));
  const entries = monthlyStats.map((stats) => ({
    org_id: orgId,
    worker_id: stats.worker_id,
    region: stats.region,
    instants: Object.keys(parseDailyTotals(stats)).flatMap(listNeighbouringInstants),
  }));
  await markInTransactions(entries.filter(({ instants }) => instants.length > 0));
}
