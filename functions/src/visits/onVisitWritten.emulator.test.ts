import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@shelfroute/core/days';
import { offsetCoordinates } from '@shelfroute/core/geo';
import {
  buildCensusOutlet,
  buildDeviceVisit,
  OUTLET_POSITION,
} from '@shelfroute/dev/testing/builders';
import { callAs, saveRecords } from '@shelfroute/dev/testing/functionHarness';
import { createVisitScenario } from '@shelfroute/dev/testing/visitScenario';
import { beforeEach, describe, expect, test } from 'vitest';

import { runOrganisationJob } from '../nightly/runNightlyJob';
import { fetchRecord, requireRecord } from '../shared/collections';
import { cancelTasks, updateTask } from '../tasks';
import { processVisitWrite } from './onVisitWritten';

const UNFINISHED = { finished_at: null, revision: 1 };

let scenario;

beforeEach(async () => {
  scenario = await createVisitScenario();
});

describe('a started visit', () => {
  test('moves its task to in_progress', async () => {
    const visit = await scenario.sendVisit(UNFINISHED);

    expect(await scenario.fetchTask()).toMatchObject({
      status: 'in_progress',
      current_visit_id: visit.id,
    });
  });

  test('gets no server field', async () => {
    const visit = await scenario.sendVisit(UNFINISHED);

    expect(Object.keys(visit).sort()).toEqual(Object.keys(buildDeviceVisit()).sort());
  });

  test('does not block a visit that another phone finishes', async () => {
    await scenario.sendVisit(UNFINISHED);

    const visit = await scenario.sendVisit();

    expect(await scenario.fetchTask()).toMatchObject({
      status: 'submitted',
      current_visit_id: visit.id,
    });
  });

  test('does not displace a finished visit', async () => {
    const visit = await scenario.sendVisit();

    await scenario.sendVisit(UNFINISHED);

    expect(await scenario.fetchTask()).toMatchObject({
      status: 'submitted',
      current_visit_id: visit.id,
    });
  });
});

describe('a finished visit', () => {
  test('reaches review without a flag', async () => {
    expect(await scenario.sendVisit()).toMatchObject({
      review_status: 'submitted',
      region: 'North',
      review_flags: [],
    });
  });

  test('stores its figures on the task', async () => {
    const lines = [{ product_id: 'product-1', name: 'Tea', sku: 'T-1', quantity: 0 }];

    await scenario.sendVisit({}, { order: {}, stockCount: { lines } });

    expect((await scenario.fetchTask()).result).toEqual({
      outcome: 'completed',
      duration_s: 1200,
      is_late: false,
      order_total_cents: 18_200,
      out_of_stock_count: 1,
    });
  });

  test('copies its region onto the order and the stock count', async () => {
    const { id } = await scenario.sendVisit({}, { order: {}, stockCount: {} });

    expect(await requireRecord('orders', id)).toMatchObject({
      region: 'North',
      is_approved: false,
    });
    expect(await requireRecord('stockCounts', id)).toMatchObject({ region: 'North' });
  });

  test('is flagged, with the total recomputed, when its order does not add up', async () => {
    const visit = await scenario.sendVisit({}, { order: { total_cents: 1 } });

    expect(visit.review_flags).toEqual(['order_mismatch']);
    expect((await requireRecord('orders', visit.id)).total_cents).toBe(18_200);
  });

  test('is flagged with its distance when it starts 450 m away', async () => {
    const { lat, lon } = offsetCoordinates(OUTLET_POSITION, 450, 0);

    const visit = await scenario.sendVisit({ start_lat: lat, start_lon: lon });

    expect(visit).toMatchObject({ distance_to_outlet_m: 450, review_flags: ['far_from_outlet'] });
  });

  test.each([
    ['start', UNFINISHED],
    ['finish', {}],
  ])('is unchanged by a replayed %s event', async (_event, fields) => {
    const visit = await scenario.sendVisit();
    const task = await scenario.fetchTask();

    await processVisitWrite(
      buildDeviceVisit({ id: visit.id, outlet_id: visit.outlet_id, ...fields }),
    );

    expect([await requireRecord('visits', visit.id), await scenario.fetchTask()]).toEqual([
      visit,
      task,
    ]);
  });

  test('from a second phone reaches review, flagged and uncounted', async () => {
    await scenario.sendVisit({}, { order: {} });

    const visit = await scenario.sendVisit({ device_id: 'device-2' }, { order: {} });

    expect(visit).toMatchObject({ review_status: 'submitted', review_flags: ['duplicate_visit'] });
    expect(await scenario.fetchTotals()).toMatchObject({
      done_count: 1,
      order_total_cents: 18_200,
    });
  });

  test.each([
    ['cancelled', cancelTasks, ({ task }) => ({ task_ids: [task.id], is_deleted: false })],
    ['deleted', cancelTasks, ({ task }) => ({ task_ids: [task.id], is_deleted: true })],
    ['reassigned', updateTask, ({ task, colleague }) => ({ ...task, assignee_id: colleague.id })],
  ])(
    'field case 10: is flagged and leaves a %s task as it is',
    async (_state, callable, getRequest) => {
      await callAs(scenario.manager, callable, getRequest(scenario));
      const task = await scenario.fetchTask();

      const visit = await scenario.sendVisit();

      expect(visit.review_flags).toEqual(['task_changed']);
      expect(await scenario.fetchTask()).toEqual(task);
    },
  );

  test('field case 12: dated 1970 is flagged and adds no duration', async () => {
    const visit = await scenario.sendVisit({
      started_at: 0,
      finished_at: HOUR_MS,
      sent_at: HOUR_MS,
    });

    expect(visit.review_flags).toEqual(['device_clock_wrong']);
    expect(await scenario.fetchTotals()).toMatchObject({
      done_count: 1,
      timed_visit_count: 0,
      duration_s: 0,
    });
  });

  test('field case 19: done offline in time submits a missed task, on time', async () => {
    const task = await scenario.addTask({ due_from: Date.now() - DAY_MS });
    await runOrganisationJob(scenario.org_id);

    await scenario.sendVisit({
      task_id: task.id,
      started_at: task.due_from,
      finished_at: task.due_from + 20 * MINUTE_MS,
    });

    expect((await scenario.fetchTask(task.id)).status).toBe('submitted');
    expect(await scenario.fetchTotals()).toMatchObject({ done_count: 1, on_time_count: 1 });
  });

  test('field case 25: to a merged outlet belongs to the surviving outlet', async () => {
    const survivor = scenario.outlet;
    const duplicate = await scenario.addOutlet({ status: 'merged', merged_into: survivor.id });

    const visit = await scenario.sendVisit({ outlet_id: duplicate.id });

    expect(visit).toMatchObject({ outlet_id: survivor.id, review_flags: [] });
    expect((await requireRecord('outlets', survivor.id)).last_visit_at).toBe(visit.started_at);
  });

  test("does not move the outlet's last_visit_at backwards", async () => {
    const outlet = await scenario.addOutlet({ last_visit_at: Date.now() });

    await scenario.sendUnplannedVisit({ outlet_id: outlet.id });

    expect((await requireRecord('outlets', outlet.id)).last_visit_at).toBe(outlet.last_visit_at);
  });
});

describe('an unplanned visit', () => {
  test('is counted apart from planned tasks', async () => {
    await scenario.sendUnplannedVisit();

    expect(await scenario.fetchTotals()).toMatchObject({
      planned_count: 1,
      done_count: 0,
      unplanned_count: 1,
    });
  });

  test("gets a task at the worker's own census outlet before that is processed", async () => {
    const outlet = buildCensusOutlet({
      id: randomUUID(),
      org_id: scenario.org_id,
      owner_id: scenario.worker.id,
    });
    await saveRecords('outlets', outlet);

    const visit = await scenario.sendUnplannedVisit({ outlet_id: outlet.id });

    expect(visit.review_flags).toEqual([]);
    expect(await scenario.fetchTask(visit.id)).toMatchObject({
      status: 'submitted',
      region: 'North',
    });
  });

  test.each([
    ['rejected', { status: 'rejected' }],
    ['archived', { is_archived: true }],
    ['in another region', { region: 'South' }],
    ["another worker's pending one", { status: 'pending', owner_id: 'worker-2' }],
  ])('reaches review with a flag when the outlet is %s', async (_state, fields) => {
    const outlet = await scenario.addOutlet(fields);

    const visit = await scenario.sendUnplannedVisit({ outlet_id: outlet.id });

    expect(visit).toMatchObject({
      review_status: 'submitted',
      review_flags: ['outlet_unavailable'],
    });
  });

  test("reveals nothing of another organisation's outlet", async () => {
    const outlet = await scenario.addOutlet({ org_id: 'other-org' });

    const visit = await scenario.sendUnplannedVisit({ outlet_id: outlet.id });

    expect(visit).toMatchObject({
      outlet_name: '',
      outlet_lat: null,
      review_flags: ['outlet_unavailable'],
    });
  });

  test('gets no task at an unavailable outlet until it is finished', async () => {
    const visit = await scenario.sendUnplannedVisit({ ...UNFINISHED, outlet_id: 'missing-outlet' });

    expect(await fetchRecord('tasks', visit.id)).toBeUndefined();
  });
});
