import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from './days';
import { getTrustedDurationS, getTrustedStart, isDeviceClockWrong } from './deviceClock';

const NOW = Date.parse('2027-03-01T12:00Z');
const VISIT = { started_at: NOW - 20 * MINUTE_MS, finished_at: NOW, sent_at: NOW };
const VISIT_OF_1970 = { started_at: 0, finished_at: MINUTE_MS, sent_at: MINUTE_MS };

test.each([
  ['sent at once', {}],
  ['sent a week late', { started_at: NOW - 8 * DAY_MS, finished_at: NOW - 7 * DAY_MS }],
  ['sent by a clock exactly 10 minutes fast', { sent_at: NOW + 10 * MINUTE_MS }],
])('trusts a visit %s', (_situation, times) => {
  expect(isDeviceClockWrong({ ...VISIT, ...times }, NOW)).toBe(false);
});

test.each([
  ['sent by a clock 11 minutes slow', { sent_at: NOW - 11 * MINUTE_MS }],
  ['sent by a clock 11 minutes fast', { sent_at: NOW + 11 * MINUTE_MS }],
  ['finished before it started', { finished_at: VISIT.started_at - 1 }],
  ['finished tomorrow', { finished_at: NOW + DAY_MS }],
  ['done in 1970 and sent after the clock was corrected', { ...VISIT_OF_1970, sent_at: NOW }],
])('distrusts a visit %s', (_situation, times) => {
  expect(isDeviceClockWrong({ ...VISIT, ...times }, NOW)).toBe(true);
});

test('uses the time of receipt as the start when the clock is wrong', () => {
  expect(getTrustedStart(VISIT_OF_1970, NOW)).toBe(NOW);
});

test('has no duration when the clock is wrong', () => {
  expect(getTrustedDurationS(VISIT_OF_1970, NOW)).toBeNull();
});
