import { callAs } from '@shelfroute/dev/testing/functionHarness';
import { createVisitScenario } from '@shelfroute/dev/testing/visitScenario';
import { beforeEach, expect, test } from 'vitest';

import { fetchRecord } from '../shared/collections';
import { discardVisit } from './discardVisit';
import { reviewVisit } from './reviewVisit';

const UNFINISHED = { finished_at: null, revision: 1 };

let scenario;

beforeEach(async () => {
  scenario = await createVisitScenario();
});

const discard = (visit, user = scenario.worker) =>
  callAs(user, discardVisit, { visit_id: visit.id });

test('deletes an unfinished visit', async () => {
  const visit = await scenario.sendVisit(UNFINISHED);

  await discard(visit);

  expect(await fetchRecord('visits', visit.id)).toBeUndefined();
});

test('makes the task planned again', async () => {
  const visit = await scenario.sendVisit(UNFINISHED);

  await discard(visit);

  expect(await scenario.fetchTask()).toEqual(scenario.task);
});

test('makes a reopened task returned again', async () => {
  const { id } = await scenario.sendVisit();
  const decision = { visit_id: id, decision: 'returned', comment: 'Blurry' };
  await callAs(scenario.manager, reviewVisit, decision);
  const returnedTask = await scenario.fetchTask();
  const visit = await scenario.sendVisit({ ...UNFINISHED, previous_visit_id: id });

  await discard(visit);

  expect(await scenario.fetchTask()).toEqual(returnedTask);
});

test('deletes the task of an unplanned visit', async () => {
  const visit = await scenario.sendUnplannedVisit(UNFINISHED);

  await discard(visit);

  expect(await scenario.fetchTask(visit.id)).toMatchObject({ is_deleted: true });
});

test('leaves a task that another visit has submitted', async () => {
  const visit = await scenario.sendVisit(UNFINISHED);
  await scenario.sendVisit();

  await discard(visit);

  expect(await scenario.fetchTask()).toMatchObject({ status: 'submitted' });
});

test('succeeds when it is repeated', async () => {
  const visit = await scenario.sendVisit(UNFINISHED);
  await discard(visit);

  await expect(discard(visit)).resolves.toEqual({});
});

test('refuses a finished visit', async () => {
  const visit = await scenario.sendVisit();

  await expect(discard(visit)).rejects.toMatchObject({ code: 'visit_finished' });
});

test.each(['colleague', 'manager'])('refuses a %s of the owner', async (name) => {
  const visit = await scenario.sendVisit(UNFINISHED);

  await expect(discard(visit, scenario[name])).rejects.toMatchObject({ code: 'forbidden' });
});
