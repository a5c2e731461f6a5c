import { expect, test } from 'vitest';

import { getDayCounts } from './daySeries';
import { createEmptyTotals } from './statistics';

const TOTALS = { ...createEmptyTotals(), planned_count: 10, done_count: 6, not_possible_count: 1 };

test('counts the remainder of a past day as not done', () => {
  const counts = getDayCounts([{ day: '2027-01-09', totals: TOTALS }], '2027-01-10');

  expect(counts).toMatchObject([{ not_done: 3, to_do: 0 }]);
});

test('counts the remainder of today as still to do', () => {
  const counts = getDayCounts([{ day: '2027-01-10', totals: TOTALS }], '2027-01-10');

  expect(counts).toMatchObject([{ not_done: 0, to_do: 3 }]);
});
