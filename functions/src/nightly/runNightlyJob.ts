import { DAY_MS, getDay, MINUTE_MS } from '@shelfroute/core/days';
import type { Organisation } from '@shelfroute/core/records/organisation';
import { markMissedIfOverdue } from '@shelfroute/core/taskEdits';

import { publishLastVisits } from '../outlets/publishLastVisits';
import { synchroniseOrganisationPlans } from '../plans/synchronisePlan';
import {
  fetchRecord,
  fetchRecords,
  getCollection,
  getReference,
  queryOrganisation,
} from '../shared/collections';
import { runAll } from '../shared/runAll';
import { updateMatchingTasks } from '../tasks/writeTasks';
import { receiveUnprocessedVisits } from '../visits/receiveUnprocessedVisits';

const CONCURRENT_ORGANISATION_COUNT = 4;
/** Covers the difference between this server's clock and Firestore's. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** Marks overdue planned tasks as missed and extends the recurring plans. Safe to rerun. */
export async function runOrganisationJob(orgId: string, now = Date.now()): Promise<void> {
  await updateMatchingTasks(
    queryOrganisation('tasks', orgId).where('status', '==', 'planned').where('due_to', '<', now),
    (task) => markMissedIfOverdue(task, now),
  );
  await synchroniseOrganisationPlans(orgId, now);
}

/** Runs every nightly step, once per local day of the organisation, or again if one has failed. */
export async function runOrganisationJobIfDue({ id, time_zone }: Organisation, now = Date.now()) {
  const day = getDay(now, time_zone);
  const lastRun = await fetchRecord('nightlyRuns', id);
  if (lastRun?.day === day) return;
  const changedAfter = lastRun?.started_at ? lastRun.started_at - CLOCK_TOLERANCE_MS : 0;
  // The extra day covers the offset of the time zone and of device clocks.
  const sentAfter = lastRun ? Date.parse(lastRun.day) - DAY_MS : 0;
  const steps = [
    () => receiveUnprocessedVisits(id, sentAfter),
    () => publishLastVisits(id, day, changedAfter),
    () => runOrganisationJob(id, now),
  ];
  await runAll(steps, 1, (runStep) => runStep());
  await getReference('nightlyRuns', id).set({ id, day, started_at: now });
}

export async function forEachOrganisation(action: (organisation: Organisation) => Promise<void>) {
  const organisations = await fetchRecords(getCollection('organisations'));
  await runAll(organisations, CONCURRENT_ORGANISATION_COUNT, action);
}
