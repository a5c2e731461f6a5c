import { expect, test } from 'vitest';

import {
  getDay,
  getInstantRange,
  getPreviousRange,
  getTimeOfDay,
  getWeekStart,
  HOUR_MS,
  toInstant,
} from './days';

test.each([
  ['2027-03-27', '2027-03-27T13:00Z'],
  ['2027-03-28', '2027-03-28T12:00Z'],
])('converts 14:00 in Berlin on %s to %s', (day, expectedInstant) => {
  expect(toInstant(day, '14:00', 'Europe/Berlin')).toBe(Date.parse(expectedInstant));
});

test('takes the day from the time zone', () => {
  expect(getDay(Date.parse('2027-01-10T21:30Z'), 'Europe/Moscow')).toBe('2027-01-11');
});

test('writes the first hour of a day as 00', () => {
  expect(getTimeOfDay(Date.parse('2027-01-10T21:30Z'), 'Europe/Moscow')).toBe('00:30');
});

test('bounds the day of the change to summer time at 23 hours', () => {
  const { start, end } = getInstantRange({ from: '2027-03-28', to: '2027-03-28' }, 'Europe/Berlin');

  expect(end - start).toBe(23 * HOUR_MS);
});

test('returns a previous range of equal length', () => {
  expect(getPreviousRange({ from: '2027-01-04', to: '2027-01-10' })).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
  });
});

test('puts Sunday in the week of the preceding Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});
