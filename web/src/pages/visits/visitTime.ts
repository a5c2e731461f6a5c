import { MINUTE_MS } from '@shelfroute/core/days';
import type { Visit } from '@shelfroute/core/records/visit';

export function hasReliableClock(visit: Visit): boolean {
  return !visit.review_flags.includes('device_clock_wrong');
}

/** Returns when the visit started, or when it arrived if the phone's clock was wrong. */
export function getVisitInstant(visit: Visit): number {
  return hasReliableClock(visit) ? visit.started_at : visit.received_at;
}

export function getVisitMinutes(visit: Visit): number | null {
  if (!hasReliableClock(visit)) return null;
  return Math.max(1, Math.round((visit.finished_at - visit.started_at) / MINUTE_MS));
}
