import { createHmac, randomBytes, randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '@shelfroute/core/callables/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@shelfroute/core/days';
import { AppError } from '@shelfroute/core/errors';

import { fetchRecord, getReference, runTransaction } from '../shared/collections';
import type { RateLimit } from '../shared/rateLimit';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

export const RESEND_LIMIT: RateLimit = { name: 'code_resend', maxCount: 1, windowMs: 30_000 };
/** The limits on requesting a code. Each is per user, and a successful sign-in resets it. */
export const CODE_LIMITS: readonly RateLimit[] = [
  RESEND_LIMIT,
  { name: 'code_hourly', maxCount: 10, windowMs: HOUR_MS },
  { name: 'code_daily', maxCount: 20, windowMs: DAY_MS },
];

function hashCode(code: string, salt: string): string {
  return createHmac('sha256', salt).update(code).digest('hex');
}

/** Returns a new code and stores its hash in place of the user's previous one. */
export async function issueCode(userId: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(16).toString('hex');
  await getReference('signInCodes', userId).set({
    id: userId,
    salt,
    code_hash: hashCode(code, salt),
    failed_attempt_count: 0,
    expires_at: Date.now() + CODE_LIFETIME_MS,
  });
  return code;
}

function createAttemptError(failedAttemptCount: number): AppError {
  const remaining_attempt_count = MAX_ATTEMPT_COUNT - failedAttemptCount;
  return remaining_attempt_count > 0
    ? new AppError('wrong_code', 'code does not match', { remaining_attempt_count })
    : new AppError('code_attempts_exceeded', `code allows ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Deletes the user's code if `code` matches it. Otherwise counts the attempt and throws. */
export async function redeemCode(userId: string, code: string): Promise<void> {
  const reference = getReference('signInCodes', userId);
  // The error is returned, because throwing it would roll back the attempt count.
  const error = await runTransaction(async (transaction) => {
    const stored = await fetchRecord('signInCodes', userId, transaction);
    if (!stored || stored.expires_at <= Date.now()) {
      return new AppError('code_expired', `user ${userId} has no unexpired code`);
    }
    const { failed_attempt_count, code_hash, salt } = stored;
    if (failed_attempt_count >= MAX_ATTEMPT_COUNT) return createAttemptError(failed_attempt_count);
    if (hashCode(code, salt) !== code_hash) {
      transaction.update(reference, { failed_attempt_count: failed_attempt_count + 1 });
      return createAttemptError(failed_attempt_count + 1);
    }
    transaction.delete(reference);
    return null;
  });
  if (error) throw error;
}
