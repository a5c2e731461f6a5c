import { expect, test } from 'vitest';

import { getFigures } from './figures';
import { createEmptyTotals } from './statistics';

function getFigure(name, current, previous) {
  const totals = { ...createEmptyTotals(), planned_count: 1000 };
  const figures = getFigures({ ...totals, ...current }, { ...totals, ...previous });
  return figures.find((figure) => figure.name === name);
}

test('reports more visits done as a percentage gain', () => {
  const figure = getFigure('visits_done', { done_count: 659 }, { done_count: 639 });

  expect(figure.change).toEqual({ amount: 3.1, unit: 'percent', tone: 'success' });
});

test('reports a lower on-time rate as a loss in percentage points', () => {
  const figure = getFigure(
    'on_time_rate',
    { done_count: 10, on_time_count: 8 },
    { done_count: 10, on_time_count: 9 },
  );

  expect(figure.change).toEqual({ amount: -10, unit: 'points', tone: 'error' });
});

test('treats a change in visit length as neutral', () => {
  const figure = getFigure(
    'average_visit',
    { timed_visit_count: 1, duration_s: 1380 },
    { timed_visit_count: 1, duration_s: 1440 },
  );

  expect(figure.change).toEqual({ amount: -1, unit: 'minutes', tone: 'muted' });
});

test('treats more out-of-stock products as a loss', () => {
  const figure = getFigure('out_of_stock', { out_of_stock_count: 87 }, { out_of_stock_count: 75 });

  expect(figure.change).toEqual({ amount: 12, unit: 'count', tone: 'error' });
});

test('treats a change that rounds to zero as neutral', () => {
  const figure = getFigure(
    'orders_total',
    { order_total_cents: 999_999 },
    { order_total_cents: 1_000_000 },
  );

  expect(figure.change).toEqual({ amount: 0, unit: 'percent', tone: 'muted' });
});

test('has no percentage change from zero', () => {
  expect(getFigure('orders_total', { order_total_cents: 500 }, {}).change).toBeNull();
});

test('has no change when the previous period had no tasks', () => {
  const figure = getFigure('out_of_stock', { out_of_stock_count: 3 }, { planned_count: 0 });

  expect(figure.change).toBeNull();
});

test('has no on-time rate when no visit is done', () => {
  expect(getFigure('on_time_rate', {}, {}).value).toBeNull();
});
