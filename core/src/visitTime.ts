import { MINUTE_MS } from './days';
import type { Visit } from './records/visit';

export function hasReliableClock(visit: Visit): boolean {
  return !visit.review_flags.includes('device_clock_wrong');
}

/** Returns when the visit started, or when it arrived if the phone's clock was wrong. */
export function getVisitInstant(visit: Visit): number {
  return hasReliableClock(visit) ? visit.started_at : visit.received_at;
}

/** Returns whole minutes, at least 1. */
export function getDurationMinutes(startedAt: number, finishedAt: number): number {
  return Math.max(1, Math.round((finishedAt - startedAt) / MINUTE_MS));
}

export function getVisitMinutes(visit: Visit): number | null {
  return hasReliableClock(visit) ? getDurationMinutes(visit.started_at, visit.finished_at) : null;
}
