import { expect, test } from 'vitest';

import { assertReportSize, ReportTooLargeError, UnconfirmedReportError } from './reportSize';

test('allows two weeks of a team of 20 without confirmation', () => {
  expect(() => assertReportSize(20 * 15 * 14, false)).not.toThrow();
});

test('requires confirmation for two weeks of a team of 200', () => {
  expect(() => assertReportSize(42_000, false)).toThrow(UnconfirmedReportError);
});

test('allows a month of a team of 200 once confirmed', () => {
  expect(() => assertReportSize(90_000, true)).not.toThrow();
});

test.each([false, true])(
  'refuses more than 100,000 visits when isConfirmed is %s',
  (isConfirmed) => {
    expect(() => assertReportSize(100_001, isConfirmed)).toThrow(ReportTooLargeError);
  },
);
