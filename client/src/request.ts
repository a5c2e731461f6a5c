import { AppError } from '@shelfroute/core/errors';
import pTimeout from 'p-timeout';

import { toAppError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves with the result of a Firebase `request`, or rejects with an AppError within `timeoutMs`. */
export async function awaitResponse<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await pTimeout(request, {
      milliseconds: timeoutMs,
      message: new AppError('timeout', `no response within ${timeoutMs} ms`),
    });
  } catch (error) {
    throw toAppError(error);
  }
}
