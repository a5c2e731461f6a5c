import { randomUUID } from 'node:crypto';

import { DAY_MS, toInstant } from '@shelfroute/core/days';
import { buildDeviceVisit } from '@shelfroute/dev/testing/builders';
import { saveRecords } from '@shelfroute/dev/testing/functionHarness';
import { createVisitScenario } from '@shelfroute/dev/testing/visitScenario';
import { expect, test } from 'vitest';

import { requireRecord } from '../shared/collections';
import { runOrganisationJob, runOrganisationJobIfDue } from './runNightlyJob';

test('acceptance 10: an overdue planned task becomes missed and counts as not done', async () => {
  const scenario = await createVisitScenario({ due_from: Date.now() - DAY_MS });

  await runOrganisationJob(scenario.org_id);

  expect((await scenario.fetchTask()).status).toBe('missed');
  expect(await scenario.fetchTotals()).toMatchObject({ planned_count: 1, done_count: 0 });
});

test.each([
  ['still due', { status: 'planned' }],
  ['overdue but started', { status: 'in_progress', due_from: Date.now() - DAY_MS }],
])('leaves a task that is %s', async (_state, fields) => {
  const scenario = await createVisitScenario(fields);

  await runOrganisationJob(scenario.org_id);

  expect((await scenario.fetchTask()).status).toBe(fields.status);
});

test.each([
  ['2027-03-01', '23:05', 'planned'],
  ['2027-03-02', '00:05', 'missed'],
])(
  'runs once per local day: on %s at %s a task of 1 March is %s',
  async (day, time, expectedStatus) => {
    const toBerlinInstant = (localDay, localTime) =>
      toInstant(localDay, localTime, 'Europe/Berlin');
    const scenario = await createVisitScenario({
      due_from: toBerlinInstant('2027-03-01', '09:00'),
    });
    await runOrganisationJobIfDue(scenario.organisation, toBerlinInstant('2027-03-01', '00:05'));

    await runOrganisationJobIfDue(scenario.organisation, toBerlinInstant(day, time));

    expect((await scenario.fetchTask()).status).toBe(expectedStatus);
  },
);

test.each([
  ['that lacks is_awaiting_receipt', {}],
  ['from a phone whose clock shows 1970', { is_awaiting_receipt: true, sent_at: 0 }],
])('submits a finished visit %s after its trigger event was lost', async (_, overrides) => {
  const { organisation, org_id, worker, outlet, task, fetchTask } = await createVisitScenario();
  await runOrganisationJobIfDue(organisation);
  const fields = { org_id, owner_id: worker.id, task_id: task.id, outlet_id: outlet.id };
  await saveRecords('visits', buildDeviceVisit({ id: randomUUID(), ...fields, ...overrides }));

  await runOrganisationJobIfDue(organisation, Date.now() + 3 * DAY_MS);

  expect((await fetchTask()).status).toBe('submitted');
});

test('removes is_awaiting_receipt from a visit that it recovers', async () => {
  const { organisation, org_id, worker, outlet, task } = await createVisitScenario();
  const fields = { org_id, owner_id: worker.id, task_id: task.id, outlet_id: outlet.id };
  const visit = buildDeviceVisit({ id: randomUUID(), ...fields, is_awaiting_receipt: true });
  await saveRecords('visits', visit);

  await runOrganisationJobIfDue(organisation);

  expect(await requireRecord('visits', visit.id)).not.toHaveProperty('is_awaiting_receipt');
});

test('marks missed tasks although an unprocessed visit fails', async () => {
  const scenario = await createVisitScenario({ due_from: Date.now() - DAY_MS });
  const { organisation, org_id } = scenario;
  await saveRecords('visits', buildDeviceVisit({ id: randomUUID(), org_id, owner_id: 'missing' }));

  await expect(runOrganisationJobIfDue(organisation)).rejects.toThrow('users/missing');

  expect((await scenario.fetchTask()).status).toBe('missed');
});
