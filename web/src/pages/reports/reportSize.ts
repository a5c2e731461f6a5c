/** Above a day of the largest organisation planned for, and two weeks of a team of 20. */
export const MAX_UNCONFIRMED_VISIT_COUNT = 4500;
/** Above a month of the largest organisation planned for, which has 90,000 tasks. */
export const MAX_REPORT_VISIT_COUNT = 100_000;

export class UnconfirmedReportError extends Error {
  constructor(readonly visitCount: number) {
    super(`a report of ${visitCount} finished tasks is read only after confirmation`);
    this.name = 'UnconfirmedReportError';
  }
}

export class ReportTooLargeError extends Error {
  constructor() {
    super(`the filters match more than ${MAX_REPORT_VISIT_COUNT} finished tasks`);
    this.name = 'ReportTooLargeError';
  }
}

/** Throws unless a report of `visitCount` visits may be read, at up to two documents for each. */
export function assertReportSize(visitCount: number, isConfirmed: boolean): void {
  if (visitCount > MAX_REPORT_VISIT_COUNT) throw new ReportTooLargeError();
  if (visitCount > MAX_UNCONFIRMED_VISIT_COUNT && !isConfirmed)
    throw new UnconfirmedReportError(visitCount);
}
