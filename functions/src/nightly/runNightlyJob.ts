import { getDay } from '@shelfroute/core/days';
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

const CONCURRENT_ORGANISATION_COUNT = 4;

/** Marks overdue planned tasks as missed and extends the recurring plans. Safe to rerun. */
export async function runOrganisationJob(orgId: string, now = Date.now()): Promise<void> {
  await updateMatchingTasks(
    queryOrganisation('tasks', orgId).where('status', '==', 'planned').where('due_to', '<', now),
    (task) => markMissedIfOverdue(task, now),
  );
  await synchroniseOrganisationPlans(orgId, now);
}

/** Runs the job unless it has already completed on the organisation's present local day. */
export async function runOrganisationJobIfDue({ id, time_zone }: Organisation, now = Date.now()) {
  const day = getDay(now, time_zone);
  const lastRun = await fetchRecord('nightlyRuns', id);
  if (lastRun?.day === day) return;
  await runOrganisationJob(id, now);
  await getReference('nightlyRuns', id).set({ id, day });
}

export async function forEachOrganisation(action: (organisation: Organisation) => Promise<void>) {
  const organisations = await fetchRecords(getCollection('organisations'));
  await runAll(organisations, CONCURRENT_ORGANISATION_COUNT, action);
}

/** Runs the job for every organisation, whatever its local time. */
export function runNightlyJob(now = Date.now()): Promise<void> {
  return forEachOrganisation(({ id }) => runOrganisationJob(id, now));
}
