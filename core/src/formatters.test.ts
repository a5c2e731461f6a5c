import { expect, test } from 'vitest';

import { createFormatters, formatTimer } from './formatters';

const english = createFormatters('en', 'America/Los_Angeles');

test.each([
  ['en', '1,528.10'],
  ['ru', '1\u00a0528,10'],
])('formats money in %s as %s', (locale, expectedText) => {
  expect(createFormatters(locale, 'UTC').formatMoney(152_810)).toBe(expectedText);
});

test.each([
  [449.6, '450 m'],
  [999.6, '1 km'],
  [1840, '1.8 km'],
])('formats %d metres as %s', (metres, expectedText) => {
  expect(english.formatDistance(metres)).toBe(expectedText);
});

test("formats an instant in the organisation's time zone", () => {
  expect(english.formatDateTime(Date.parse('2027-01-11T02:05Z'))).toBe('10 Jan, 18:05');
});

test('does not shift a calendar day by the time zone', () => {
  expect(english.formatDay('2027-01-11')).toBe('11 Jan');
});

test('pads the seconds of a timer', () => {
  expect(formatTimer(62.9)).toBe('1:02');
});
