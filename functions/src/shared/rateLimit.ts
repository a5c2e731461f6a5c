import { HOUR_MS, MINUTE_MS } from '@shelfroute/core/days';
import { AppError, type ErrorParameters } from '@shelfroute/core/errors';

import { fetchRecord, getReference, runTransaction } from './collections';
import { deriveId } from './deriveId';
import type { RateLimitWindow } from './serverRecords';

export interface RateLimit {
  /** Distinguishes the limits that apply to one key. */
  name: string;
  maxCount: number;
  windowMs: number;
}

/** `context` makes i18next choose the variant of the message that has the unit of the delay. */
function getDelayParameters(delayMs: number): ErrorParameters {
  if (delayMs > HOUR_MS) return { context: 'hours', retry_after_h: Math.ceil(delayMs / HOUR_MS) };
  if (delayMs > MINUTE_MS)
    return { context: 'minutes', retry_after_min: Math.ceil(delayMs / MINUTE_MS) };
  return { retry_after_s: Math.ceil(delayMs / 1000) };
}

function assertBelowLimit(limit: RateLimit, window: RateLimitWindow | undefined): void {
  const remainingMs = (window?.expires_at ?? 0) - Date.now();
  if (window && remainingMs > 0 && window.request_count >= limit.maxCount) {
    throw new AppError(
      'rate_limited',
      `${limit.name} allows ${limit.maxCount} requests in ${limit.windowMs} ms`,
      getDelayParameters(remainingMs),
    );
  }
}

/** Throws `rate_limited` if `key` has reached `limit`, without counting a request. */
export async function checkRateLimit(limit: RateLimit, key: string): Promise<void> {
  assertBelowLimit(limit, await fetchRecord('rateLimits', deriveId(limit.name, key)));
}

/** Counts one request of `key` in a fixed window, or throws `rate_limited`. */
export async function consumeRateLimit(limit: RateLimit, key: string): Promise<void> {
  const id = deriveId(limit.name, key);
  await runTransaction(async (transaction) => {
    const stored = await fetchRecord('rateLimits', id, transaction);
    assertBelowLimit(limit, stored);
    const window =
      stored && stored.expires_at > Date.now()
        ? { ...stored, request_count: stored.request_count + 1 }
        : { id, request_count: 1, expires_at: Date.now() + limit.windowMs };
    transaction.set(getReference('rateLimits', id), window);
  });
}

export async function resetRateLimit(limit: RateLimit, key: string): Promise<void> {
  await getReference('rateLimits', deriveId(limit.name, key)).delete();
}
