import { expect, test } from 'vitest';

import { listPlanOccurrences } from './planOccurrences';

const PLAN = {
  weekdays: [1],
  interval_weeks: 1,
  start_day: '2027-03-01',
  time_from: '14:00',
  time_to: '16:00',
  is_paused: false,
};

const listOccurrences = (changes, now) =>
  listPlanOccurrences({ ...PLAN, ...changes }, Date.parse(now), 'Europe/Berlin');
const listPlanDays = (changes, now) => listOccurrences(changes, now).map(({ day }) => day);

test('field case 13: keeps 14:00 local time across the change to summer time', () => {
  const occurrences = listOccurrences({}, '2027-03-20T00:00Z');

  expect(occurrences.map(({ due_from }) => new Date(due_from).toISOString())).toEqual([
    '2027-03-22T13:00:00.000Z',
    '2027-03-29T12:00:00.000Z',
  ]);
});

test('counts the interval from the week of the start day', () => {
  const changes = { start_day: '2027-03-03', weekdays: [1, 7], interval_weeks: 2 };

  expect(listPlanDays(changes, '2027-03-01T00:00Z')).toEqual(['2027-03-07', '2027-03-15']);
});

test("includes today's window while it is open", () => {
  expect(listPlanDays({}, '2027-03-01T14:00Z')).toEqual(['2027-03-01', '2027-03-08', '2027-03-15']);
});

test("omits today's window once it has ended", () => {
  expect(listPlanDays({}, '2027-03-01T15:00Z')).toEqual(['2027-03-08', '2027-03-15']);
});

test('has no occurrence while paused', () => {
  expect(listPlanDays({ is_paused: true }, '2027-03-01T00:00Z')).toEqual([]);
});
