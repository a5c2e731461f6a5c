import { expect, test } from 'vitest';

import { getFigureLink, getSeriesLink } from './recordLinks';

const FILTERS = { range: { from: '2027-01-01', to: '2027-01-10' }, region: null, workerId: null };
const NO_COUNTS = { done: 0, not_possible: 0, not_done: 0, to_do: 0, unplanned: 0 };
const TODAY_COUNTS = { ...NO_COUNTS, day: '2027-01-10', to_do: 3 };

test('omits the filters that are not set', () => {
  expect(getFigureLink('visits_done', FILTERS)).toBe(
    '/tasks?from=2027-01-01&to=2027-01-10&result=done',
  );
});

test('the average visit links to completed visits, unplanned ones included', () => {
  expect(getFigureLink('average_visit', FILTERS)).toContain('result=completed');
});

test('encodes the region and the worker', () => {
  expect(getFigureLink('orders_total', { ...FILTERS, region: 'A&B', workerId: 'w1' })).toBe(
    '/reports?report=orders&from=2027-01-01&to=2027-01-10&region=A%26B&worker=w1',
  );
});

test('the "not done" link leaves out the days whose tasks are still to do', () => {
  const dayCounts = [{ ...NO_COUNTS, day: '2027-01-08', not_done: 1 }, TODAY_COUNTS];
  expect(getSeriesLink('not_done', dayCounts, FILTERS)).toBe(
    '/tasks?from=2027-01-08&to=2027-01-08&result=not_done',
  );
});

test('"not done 0" does not link to the tasks that are still to do', () => {
  expect(getSeriesLink('not_done', [TODAY_COUNTS], FILTERS)).toBe(
    '/tasks?from=2027-01-01&to=2027-01-10&status=missed',
  );
});
