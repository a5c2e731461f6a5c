import { callAs } from '@shelfroute/dev/testing/functionHarness';
import { createVisitScenario } from '@shelfroute/dev/testing/visitScenario';
import { beforeEach, expect, test } from 'vitest';

import { requireRecord } from '../shared/collections';
import { cancelTasks, updateTask } from '../tasks';
import { approveVisits } from './approveVisits';
import { reviewVisit } from './reviewVisit';

let scenario;

beforeEach(async () => {
  scenario = await createVisitScenario();
});

const approveVisit = ({ id }) =>
  callAs(scenario.manager, reviewVisit, { visit_id: id, decision: 'approved' });
const returnVisit = ({ id }) =>
  callAs(scenario.admin, reviewVisit, { visit_id: id, decision: 'returned', comment: 'Retake it' });

test('approval releases the visit and its order for export', async () => {
  const visit = await scenario.sendVisit({}, { order: {} });

  await approveVisit(visit);

  expect(await requireRecord('visits', visit.id)).toMatchObject({
    review_status: 'approved',
    export_status: 'pending',
  });
  expect((await requireRecord('orders', visit.id)).is_approved).toBe(true);
});

test("returning puts the manager's comment on the task", async () => {
  await returnVisit(await scenario.sendVisit());

  expect(await scenario.fetchTask()).toMatchObject({
    status: 'returned',
    manager_comment: 'Retake it',
  });
});

test('approval is final', async () => {
  const visit = await scenario.sendVisit();
  await approveVisit(visit);

  await expect(returnVisit(visit)).rejects.toMatchObject({ code: 'already_reviewed' });
});

test('refuses an unfinished visit', async () => {
  const visit = await scenario.sendVisit({ finished_at: null });

  await expect(approveVisit(visit)).rejects.toMatchObject({ code: 'not_found' });
});

test('field case 22: a repeated approval changes nothing', async () => {
  const visit = await scenario.sendVisit();
  await approveVisit(visit);
  const approved = await requireRecord('visits', visit.id);

  await approveVisit(visit);

  expect(await requireRecord('visits', visit.id)).toEqual(approved);
});

test('field case 22: of two simultaneous decisions exactly one takes effect', async () => {
  const visit = await scenario.sendVisit();

  const results = await Promise.allSettled([approveVisit(visit), returnVisit(visit)]);

  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  expect((await scenario.fetchTask()).status).toBe(
    (await requireRecord('visits', visit.id)).review_status,
  );
});

test('field case 23: only the order of the redone visit is approved and counted', async () => {
  const first = await scenario.sendVisit({}, { order: {} });
  await returnVisit(first);
  const lines = [
    { product_id: 'product-1', name: 'Tea', sku: 'T-1', qty: 1, unit_price_cents: 500 },
  ];
  const second = await scenario.sendVisit(
    { previous_visit_id: first.id },
    { order: { lines, total_cents: 500 } },
  );

  await approveVisit(second);

  expect((await requireRecord('orders', first.id)).is_approved).toBe(false);
  expect(await scenario.fetchTotals()).toMatchObject({ done_count: 1, order_total_cents: 500 });
});

test('field case 10: approval gives a reassigned task back to the worker who did it', async () => {
  const { manager, task, worker, colleague } = scenario;
  await callAs(manager, updateTask, { ...task, assignee_id: colleague.id });
  const visit = await scenario.sendVisit();

  await approveVisit(visit);

  expect(await scenario.fetchTask()).toMatchObject({
    status: 'approved',
    assignee_id: worker.id,
    current_visit_id: visit.id,
  });
});

test('field case 10: approval restores a deleted task', async () => {
  await callAs(scenario.manager, cancelTasks, { task_ids: [scenario.task.id], is_deleted: true });

  await approveVisit(await scenario.sendVisit());

  expect(await scenario.fetchTask()).toMatchObject({ status: 'approved', is_deleted: false });
});

test('approval moves a task back to the outlet that was visited', async () => {
  const otherOutlet = await scenario.addOutlet();
  await callAs(scenario.manager, updateTask, { ...scenario.task, outlet_id: otherOutlet.id });

  await approveVisit(await scenario.sendVisit());

  expect((await scenario.fetchTask()).outlet_id).toBe(scenario.outlet.id);
});

test('refuses to approve a second visit of an approved task', async () => {
  const first = await scenario.sendVisit();
  await approveVisit(await scenario.sendVisit());

  await expect(approveVisit(first)).rejects.toMatchObject({ code: 'task_already_approved' });
});

test('returning a second visit leaves the task submitted', async () => {
  const first = await scenario.sendVisit();

  await returnVisit(await scenario.sendVisit());

  expect(await scenario.fetchTask()).toMatchObject({
    status: 'submitted',
    current_visit_id: first.id,
  });
});

test('bulk approval skips flagged visits', async () => {
  const unflagged = await scenario.sendVisit();
  const flagged = await scenario.sendUnplannedVisit({ device_flags: ['mocked_location'] });

  const response = await callAs(scenario.manager, approveVisits, {
    visit_ids: [unflagged.id, flagged.id],
  });

  expect(response).toEqual({ approved_count: 1, skipped_count: 1 });
  expect((await requireRecord('visits', flagged.id)).review_status).toBe('submitted');
});
