import { DAY_MS, MINUTE_MS } from './days';
import type { DeviceVisit } from './records/visit';

const MAX_CLOCK_OFFSET_MS = 10 * MINUTE_MS;
/** No phone stays offline this long, so an older start was stamped by a clock that had been reset. */
const MAX_VISIT_AGE_MS = 365 * DAY_MS;

type VisitTimes = Pick<DeviceVisit, 'started_at' | 'finished_at' | 'sent_at'>;

/** `receivedAt` is the server time of the write. A visit that is only sent late has a right clock. */
export function isDeviceClockWrong(visit: VisitTimes, receivedAt: number): boolean {
  const endedAt = visit.finished_at ?? visit.started_at;
  return (
    Math.abs(visit.sent_at - receivedAt) > MAX_CLOCK_OFFSET_MS ||
    endedAt < visit.started_at ||
    endedAt > receivedAt + MAX_CLOCK_OFFSET_MS ||
    visit.started_at < receivedAt - MAX_VISIT_AGE_MS
  );
}

/** Returns the start of the visit, or `receivedAt` when the device clock was wrong. */
export function getTrustedStart(visit: VisitTimes, receivedAt: number): number {
  return isDeviceClockWrong(visit, receivedAt) ? receivedAt : visit.started_at;
}

/** Returns null when the visit is unfinished or the device clock was wrong. */
export function getTrustedDurationS(visit: VisitTimes, receivedAt: number): number | null {
  if (visit.finished_at === null || isDeviceClockWrong(visit, receivedAt)) return null;
  return Math.round((visit.finished_at - visit.started_at) / 1000);
}
