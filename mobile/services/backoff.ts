import { MINUTE_MS } from '@shelfroute/core/days';

export const MIN_RETRY_DELAY_MS = 5000;
export const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
const RETRY_DELAYS_MS = [MIN_RETRY_DELAY_MS, 30_000, 2 * MINUTE_MS];

/** Returns the delay before the next attempt, given the number of failed attempts (1 or more). */
export function getRetryDelayMs(attemptCount: number): number {
  return RETRY_DELAYS_MS[attemptCount - 1] ?? MAX_RETRY_DELAY_MS;
}
