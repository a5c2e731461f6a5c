import { DAY_MS, getDay } from '@shelfroute/core/days';
import type { Organisation } from '@shelfroute/core/records/organisation';
import { markMissedIfOverdue } from '@shelfroute/core/taskEdits';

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

/** Marks overdue planned tasks as missed and extends the recurring plans. Safe to rerun. */
export async function runOrganisationJob(orgId: string, now = Date.now()): Promise<void> {
  await updateMatchingTasks(
    queryOrganisation('tasks', orgId).where('status', '==', 'planned').where('due_to', '<', now),
    (task) => markMissedIfOverdue(task, now),
  );
  await synchroniseOrganisationPlans(orgId, now);
}

/** Runs the job and recovers lost visit events, once per local day of the organisation. */
export async function runOrganisationJobIfDue({ id, time_zone }: Organisation, now = Date.now()) {
  const day = getDay(now, time_zone);
  const lastRun = await fetchRecord('nightlyRuns', id);
  if (lastRun?.day === day) return;
  await runOrganisationJob(id, now);
  // The extra day covers the offset of the time zone and of device clocks.
  await receiveUnprocessedVisits(id, lastRun ? Date.parse(lastRun.day) - DAY_MS : 0);
  await getReference('nightlyRuns', id).set({ id, day });
}

export async function forEachOrganisation(action: (organisation: Organisation) => Promise<void>) {
  const organisations = await fetchRecords(getCollection('organisations'));
  await runAll(organisations, CONCURRENT_ORGANISATION_COUNT, action);
}
