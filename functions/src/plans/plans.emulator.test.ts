import { randomUUID } from 'node:crypto';

import { addDays, DAY_MS, getDay, getTimeOfDay, toInstant } from '@shelfroute/core/days';
import { callAs, saveRecords } from '@shelfroute/dev/testing/functionHarness';
import { createVisitScenario } from '@shelfroute/dev/testing/visitScenario';
import { omit, uniq } from 'es-toolkit';
import { Transaction } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { runOrganisationJob } from '../nightly/runNightlyJob';
import { processOutletUpdate } from '../outlets/onOutletUpdated';
import { fetchRecords, queryOrganisation, requireRecord } from '../shared/collections';
import { cancelTasks } from '../tasks';
import { deletePlan, savePlan } from '.';
import { synchroniseOrganisationPlans, synchronisePlan } from './synchronisePlan';

let scenario;
let plan;

const changePlan = (changes) => callAs(scenario.manager, savePlan, { ...plan, ...changes });

async function fetchPlannedTasks() {
  const query = queryOrganisation('tasks', scenario.org_id).where('status', '==', 'planned');
  return fetchRecords(query);
}

async function fetchStartTimes(timeZone) {
  return uniq((await fetchPlannedTasks()).map((task) => getTimeOfDay(task.due_from, timeZone)));
}

/** Stores `changes` to an outlet and runs its trigger. */
async function changeOutlet(changes, { id } = scenario.outlet) {
  const before = await requireRecord('outlets', id);
  await saveRecords('outlets', { ...before, ...changes });
  await processOutletUpdate(before, { ...before, ...changes });
}

/** Returns the number of tasks that the plans of the organisation read at `now`. */
async function countTaskReads(now) {
  const getAll = vi.spyOn(Transaction.prototype, 'getAll');
  onTestFinished(() => getAll.mockRestore());
  await synchroniseOrganisationPlans(scenario.org_id, now);
  return getAll.mock.calls.flat().filter(({ path }) => path.startsWith('tasks/')).length;
}

beforeEach(async () => {
  scenario = await createVisitScenario({ status: 'approved' });
  plan = {
    ...scenario.taskDetails,
    id: randomUUID(),
    outlet_ids: [scenario.outlet.id],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    interval_weeks: 1,
    start_day: addDays(getDay(Date.now(), scenario.organisation.time_zone), 1),
    time_from: '09:00',
    time_to: '12:00',
    is_paused: false,
  };
  await changePlan({});
});

test('a new plan gets tasks 14 days ahead', async () => {
  expect(await fetchPlannedTasks()).toHaveLength(14);
});

test('rerunning the nightly job creates no duplicate', async () => {
  const tasks = await fetchPlannedTasks();

  await runOrganisationJob(scenario.org_id);

  expect(await fetchPlannedTasks()).toEqual(tasks);
});

test('a plan deleted during the nightly job does not regain its tasks', async () => {
  const listedPlan = await requireRecord('plans', plan.id);
  await callAs(scenario.manager, deletePlan, { plan_id: plan.id });

  await synchronisePlan(listedPlan, scenario.organisation.time_zone, Date.now() + 2 * DAY_MS);

  expect(await fetchPlannedTasks()).toEqual([]);
});

test('the nightly job extends the plan', async () => {
  const lastDueFrom = Math.max(...(await fetchPlannedTasks()).map((task) => task.due_from));

  await runOrganisationJob(scenario.org_id, Date.now() + 2 * DAY_MS);

  expect((await fetchPlannedTasks()).some((task) => task.due_from > lastDueFrom)).toBe(true);
});

test('editing the time moves the future tasks', async () => {
  await changePlan({ time_from: '10:30' });

  const times = (await fetchPlannedTasks()).map((task) =>
    getTimeOfDay(task.due_from, 'Europe/Berlin'),
  );
  expect(times).toEqual(Array(14).fill('10:30'));
});

test('pausing keeps a task that was started', async () => {
  const [task] = await fetchPlannedTasks();
  await scenario.sendVisit({ task_id: task.id, finished_at: null });

  await changePlan({ is_paused: true });

  expect(await fetchPlannedTasks()).toEqual([]);
  expect((await scenario.fetchTask(task.id)).status).toBe('in_progress');
});

test('resuming restores the tasks except one that a manager deleted', async () => {
  const [task] = await fetchPlannedTasks();
  await callAs(scenario.manager, cancelTasks, { task_ids: [task.id], is_deleted: true });
  await changePlan({ is_paused: true });

  await changePlan({ is_paused: false });

  expect(await fetchPlannedTasks()).toHaveLength(13);
});

test('a plan can be paused after its worker was deactivated', async () => {
  await saveRecords('users', { ...scenario.worker, active: false });

  await changePlan({ is_paused: true });

  expect(await fetchPlannedTasks()).toEqual([]);
});

test('a plan follows a merged outlet without duplicates', async () => {
  const survivor = await scenario.addOutlet();
  await changeOutlet({ status: 'merged', merged_into: survivor.id });

  await runOrganisationJob(scenario.org_id);

  expect((await fetchPlannedTasks()).map((task) => task.outlet_id)).toEqual(
    Array(14).fill(survivor.id),
  );
});

test("refuses an outlet outside the worker's region", async () => {
  const outlet = await scenario.addOutlet({ region: 'South' });

  const request = callAs(scenario.admin, savePlan, { ...plan, outlet_ids: [outlet.id] });

  await expect(request).rejects.toMatchObject({ code: 'outlet_in_other_region' });
});

test('deleting a plan deletes its future tasks', async () => {
  await callAs(scenario.manager, deletePlan, { plan_id: plan.id });

  expect(await fetchPlannedTasks()).toEqual([]);
});

test('ignores a listed outlet id that another organisation uses later', async () => {
  const outletId = randomUUID();
  await changePlan({ outlet_ids: [scenario.outlet.id, outletId] });
  const { org_id } = await scenario.addOutlet({ id: outletId, org_id: randomUUID() });

  await runOrganisationJob(scenario.org_id, Date.now() + 2 * DAY_MS);

  expect(await fetchRecords(queryOrganisation('tasks', org_id))).toEqual([]);
});

describe('the nightly job', () => {
  const getTomorrowNoon = () => toInstant(plan.start_day, '12:00', 'Europe/Berlin');

  test('reads only the task of the day that it adds', async () => {
    expect(await countTaskReads(getTomorrowNoon())).toBe(1);
  });

  test('continues an interrupted run with the plans that remain', async () => {
    await changePlan({ id: randomUUID() });
    await synchronisePlan(
      await requireRecord('plans', plan.id),
      'Europe/Berlin',
      getTomorrowNoon(),
    );

    expect(await countTaskReads(getTomorrowNoon())).toBe(1);
  });

  test('checks every task of a plan that has no stored progress', async () => {
    const stored = await requireRecord('plans', plan.id);
    await saveRecords('plans', { ...omit(stored, ['synchronised']), time_from: '10:30' });

    await runOrganisationJob(scenario.org_id);

    expect(await fetchStartTimes('Europe/Berlin')).toEqual(['10:30']);
  });

  test('moves the tasks to a new time zone', async () => {
    await saveRecords('organisations', { ...scenario.organisation, time_zone: 'Europe/London' });

    await runOrganisationJob(scenario.org_id);

    expect(await fetchStartTimes('Europe/London')).toEqual(['09:00']);
  });

  test("deletes the tasks of an outlet that left the plan's region", async () => {
    await changeOutlet({ region: 'South' });

    await runOrganisationJob(scenario.org_id);

    expect(await fetchPlannedTasks()).toEqual([]);
  });

  test('keeps one task a day for two listed outlets that were merged', async () => {
    const duplicate = await scenario.addOutlet();
    await changePlan({ outlet_ids: [scenario.outlet.id, duplicate.id] });
    await changeOutlet({ status: 'merged', merged_into: scenario.outlet.id }, duplicate);

    await runOrganisationJob(scenario.org_id);

    expect(await fetchPlannedTasks()).toHaveLength(14);
  });
});

describe('restoring an archived outlet', () => {
  test("brings back its plan's tasks", async () => {
    await changeOutlet({ is_archived: true });

    await changeOutlet({ is_archived: false });

    expect(await fetchPlannedTasks()).toHaveLength(14);
  });

  test('leaves a task that a manager cancelled', async () => {
    const [task] = await fetchPlannedTasks();
    await callAs(scenario.manager, cancelTasks, { task_ids: [task.id], is_deleted: false });
    await changeOutlet({ is_archived: true });

    await changeOutlet({ is_archived: false });

    expect((await scenario.fetchTask(task.id)).status).toBe('cancelled');
  });
});
