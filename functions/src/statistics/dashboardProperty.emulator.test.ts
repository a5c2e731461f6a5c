import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@shelfroute/core/days';
import { AppError } from '@shelfroute/core/errors';
import { callAs } from '@shelfroute/dev/testing/functionHarness';
import { createVisitScenario, fetchDashboard } from '@shelfroute/dev/testing/visitScenario';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { runOrganisationJob } from '../nightly/runNightlyJob';
import { fetchRecord, fetchRecords, queryOrganisation } from '../shared/collections';
import { cancelTasks, createTasks, updateTask } from '../tasks';
import { reviewVisit } from '../visits';

const SEEDS = [1, 2, 3];
const RUN_COUNT = 3;

const pickItem = (items, index) => items[index % items.length];

function getTaskDetails({ taskDetails, workers, outlets }, { index, dayOffset, flag }) {
  const due_from = Date.now() + dayOffset * DAY_MS - HOUR_MS;
  return {
    ...taskDetails,
    assignee_id: pickItem(workers, index >> 2).id,
    outlet_id: outlets[Number(flag)].id,
    instructions: String(index),
    due_from,
    due_to: due_from + 2 * HOUR_MS,
  };
}

function getVisitFields({ task }, { index }) {
  return {
    task_id: task.id,
    outlet_id: task.outlet_id,
    owner_id: pickItem(task.assignee_ids, index >> 2),
  };
}

function getAttachments({ index }) {
  const product = { product_id: 'product-1', name: 'Tea', sku: 'T-1' };
  return {
    order: { lines: [{ ...product, qty: index, unit_price_cents: 100 }], total_cents: index * 100 },
    stockCount: { lines: [{ ...product, quantity: index % 2 }] },
  };
}

async function sendFinishedVisit(state, step, fields) {
  const visit = await state.sendVisit(
    { ...getVisitFields(state, step), ...fields },
    getAttachments(step),
  );
  state.visitIdsToReview.push(visit.id);
}

const reviewLatestVisit = ({ admin, visitIdsToReview }, decision) =>
  callAs(admin, reviewVisit, {
    visit_id: visitIdsToReview.pop() ?? 'none',
    decision,
    comment: 'Redo',
  });

const ACTIONS = {
  create: (state, step) =>
    callAs(state.admin, createTasks, {
      request_id: randomUUID(),
      tasks: [getTaskDetails(state, step)],
    }),
  edit: (state, step) =>
    callAs(state.admin, updateTask, { id: state.task.id, ...getTaskDetails(state, step) }),
  cancel: ({ admin, task }, { flag }) =>
    callAs(admin, cancelTasks, { task_ids: [task.id], is_deleted: flag }),
  start: (state, step) => state.sendVisit({ ...getVisitFields(state, step), finished_at: null }),
  finish: (state, step) => sendFinishedVisit(state, step, {}),
  finishNotPossible: (state, step) => sendFinishedVisit(state, step, { outcome: 'not_possible' }),
  finishIn1970: (state, step) =>
    sendFinishedVisit(state, step, { started_at: 0, finished_at: HOUR_MS, sent_at: HOUR_MS }),
  finishUnplanned: (state, step) => {
    const id = randomUUID();
    return sendFinishedVisit(state, step, { id, task_id: id });
  },
  approve: (state) => reviewLatestVisit(state, 'approved'),
  return: (state) => reviewLatestVisit(state, 'returned'),
  runNightlyJob: ({ org_id }) => runOrganisationJob(org_id),
  recompute: ({ organisation }) => fetchDashboard(organisation),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'create', 'edit', 'finish', 'approve'),
  index: fc.nat(100),
  dayOffset: fc.constantFrom(-35, -1, 0, 1),
  flag: fc.boolean(),
});

async function runSteps(steps) {
  const scenario = await createVisitScenario();
  const workers = [scenario.worker, scenario.colleague, scenario.southWorker];
  const outlets = [scenario.outlet, await scenario.addOutlet({ region: 'South' })];
  const visitIdsToReview = [];
  for (const step of steps) {
    const tasks = await fetchRecords(queryOrganisation('tasks', scenario.org_id));
    tasks.sort((first, second) => first.created_at - second.created_at);
    const state = {
      ...scenario,
      workers,
      outlets,
      visitIdsToReview,
      task: pickItem(tasks, step.index),
    };
    await ACTIONS[step.action](state, step).catch((error) => {
      // A refusal, such as editing an approved task, is a valid outcome of a step.
      if (!(error instanceof AppError) || error.code === 'unexpected') throw error;
    });
  }
  return scenario;
}

/** Follows the documented definitions from the visit, order and count, not from `task.result`. */
async function countTask(task) {
  const isCounted = ['submitted', 'approved'].includes(task.status);
  const [visit, order, stockCount] = await Promise.all(
    ['visits', 'orders', 'stockCounts'].map((name) =>
      isCounted ? fetchRecord(name, task.current_visit_id) : undefined,
    ),
  );
  const isPlanned = task.origin === 'planned' && task.status !== 'cancelled' && !task.is_deleted;
  const isDone = isPlanned && visit?.outcome === 'completed';
  const isTimed =
    visit?.outcome === 'completed' && !visit.review_flags.includes('device_clock_wrong');
  return {
    planned_count: Number(isPlanned),
    done_count: Number(isDone),
    on_time_count: Number(isDone && task.first_started_at <= task.due_to),
    not_possible_count: Number(isPlanned && visit?.outcome === 'not_possible'),
    unplanned_count: Number(isCounted && task.origin === 'unplanned'),
    timed_visit_count: Number(isTimed),
    duration_s: isTimed ? (visit.finished_at - visit.started_at) / 1000 : 0,
    order_total_cents: order?.total_cents ?? 0,
    out_of_stock_count: stockCount?.lines.filter((line) => line.quantity === 0).length ?? 0,
  };
}

function addFigures(figures, prefix, totals) {
  for (const [name, value] of Object.entries(totals).filter(([, value]) => value !== 0)) {
    figures[`${prefix} ${name}`] = (figures[`${prefix} ${name}`] ?? 0) + value;
  }
}

async function countDirectly({ id, time_zone }) {
  const figures = {};
  for (const task of await fetchRecords(queryOrganisation('tasks', id))) {
    const day = new Date(task.due_from).toLocaleDateString('sv-SE', { timeZone: time_zone });
    addFigures(figures, `${task.assignee_id} ${task.region} ${day}`, await countTask(task));
  }
  return figures;
}

async function fetchStoredFigures(organisation) {
  await fetchDashboard(organisation);
  const figures = {};
  for (const stats of await fetchRecords(queryOrganisation('workerStats', organisation.id))) {
    for (const [day, totals] of Object.entries(JSON.parse(stats.days_json))) {
      addFigures(figures, `${stats.worker_id} ${stats.region} ${day}`, totals);
    }
  }
  return figures;
}

test.each(SEEDS)(
  'the dashboard equals a direct count after any edits, visits and reviews (seed %i)',
  async (seed) => {
    const steps = fc.array(stepArbitrary, { minLength: 15, maxLength: 25 });

    await fc.assert(
      fc.asyncProperty(steps, async (sequence) => {
        const { organisation } = await runSteps(sequence);

        expect(await fetchStoredFigures(organisation)).toEqual(await countDirectly(organisation));
      }),
      { seed, numRuns: RUN_COUNT, endOnFailure: true },
    );
  },
);
