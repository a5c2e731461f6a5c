import { expect, test } from 'vitest';

import { parseInstant } from './dates';

function parseInBerlin(text, dateOrder) {
  const instant = parseInstant(text, { timeZone: 'Europe/Berlin', dateOrder }, { time: '00:00' });
  return new Date(instant).toISOString();
}

test.each([
  '2027-03-25 14:00',
  '2027-03-25T14:00:00',
  '2027-03-25T13:00:00.000Z',
  '2027-03-25T16:00+03:00',
  '2027-03-25T08:00-05:00',
  '2027-03-25 08:00:00-05:00',
  '2027/3/25 14:00',
  '25.03.2027 14:00',
  '25.03.27, 14:00',
  '25/03/2027 14:00',
  '3/25/2027 2:00 PM',
  '25-Mar-2027 14:00',
  'March 25th, 2027 at 2:00pm',
  '25 марта 2027 г. 14:00',
  'чт, 25.03.2027 14:00',
  'четверг, 25 марта 2027 г. в 14:00',
])('reads %s', (text) => {
  expect(parseInBerlin(text)).toBe('2027-03-25T13:00:00.000Z');
});

test('applies summer time', () => {
  expect(parseInBerlin('2027-03-28 14:00')).toBe('2027-03-28T12:00:00.000Z');
});

test('reads a date with points day first', () => {
  expect(parseInBerlin('01.02.2027 12:00')).toBe('2027-02-01T11:00:00.000Z');
});

test('reports a date whose day and month could be swapped', () => {
  expect(() => parseInBerlin('01/02/2027')).toThrow('ambiguous_date');
});

test.each([
  ['day_first', '2027-02-01T11:00:00.000Z'],
  ['month_first', '2027-01-02T11:00:00.000Z'],
])('reads such a date as %s when told to', (dateOrder, expected) => {
  expect(parseInBerlin('01/02/2027 12:00', dateOrder)).toBe(expected);
});

test.each(['30.02.2027', '2027-03-25 25:00', '14:00', 'tomorrow', '46471', '25.03'])(
  'rejects %s',
  (text) => {
    expect(() => parseInBerlin(text)).toThrow('invalid_date');
  },
);

test.each(['25.03.2027 09:00-12:00', '25.03.2027 9:00 – 12:00', '2027-03-25 9:00-12'])(
  'does not read the range %s as a time with an offset',
  (text) => {
    expect(() => parseInBerlin(text)).toThrow('time_range');
  },
);
