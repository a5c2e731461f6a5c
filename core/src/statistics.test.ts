import { buildTask } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import {
  createEmptyTotals,
  getAverageVisitMinutes,
  getOnTimeRate,
  summariseStatistics,
  sumTaskTotals,
} from './statistics';

const result = {
  outcome: 'completed',
  duration_s: 600,
  order_total_cents: 18_200,
  out_of_stock_count: 2,
};

function buildDoneTask(overrides = {}) {
  return buildTask({
    status: 'submitted',
    due_from: 0,
    due_to: 1000,
    first_started_at: 1000,
    result,
    ...overrides,
  });
}

test('counts a missed task as planned and not done', () => {
  expect(sumTaskTotals([buildTask({ status: 'missed' })])).toMatchObject({
    planned_count: 1,
    done_count: 0,
  });
});

test('counts nothing for a cancelled task', () => {
  expect(sumTaskTotals([buildTask({ status: 'cancelled' })])).toEqual(createEmptyTotals());
});

test('leaves out the figures of a returned visit', () => {
  expect(sumTaskTotals([buildDoneTask({ status: 'returned' })])).toEqual({
    ...createEmptyTotals(),
    planned_count: 1,
  });
});

test('counts the order of an unplanned visit without counting it as done', () => {
  expect(sumTaskTotals([buildDoneTask({ origin: 'unplanned' })])).toMatchObject({
    planned_count: 0,
    done_count: 0,
    unplanned_count: 1,
    order_total_cents: 18_200,
  });
});

test('counts a visit that was not possible apart from done', () => {
  expect(
    sumTaskTotals([buildDoneTask({ result: { ...result, outcome: 'not_possible' } })]),
  ).toMatchObject({ done_count: 0, not_possible_count: 1 });
});

test('counts a start after due_to as late', () => {
  expect(
    getOnTimeRate(sumTaskTotals([buildDoneTask(), buildDoneTask({ first_started_at: 1001 })])),
  ).toBe(0.5);
});

test('leaves a visit with an unknown duration out of the average', () => {
  expect(
    getAverageVisitMinutes(
      sumTaskTotals([buildDoneTask(), buildDoneTask({ result: { ...result, duration_s: null } })]),
    ),
  ).toBe(10);
});

test('summarises only the days of the range', () => {
  const entry = sumTaskTotals([buildDoneTask()]);
  const stats = {
    worker_id: 'worker-1',
    worker_name: 'Anna Weber',
    region: 'North',
    days_json: JSON.stringify({ '2027-01-03': entry, '2027-01-04': entry }),
  };

  expect(summariseStatistics([stats], { from: '2027-01-04', to: '2027-01-05' }).totals).toEqual(
    entry,
  );
});
