import type {
  CallableContract,
  CallableInput,
  CallableOutput,
} from '@shelfroute/core/callables/contract';
import { type Functions, httpsCallable } from 'firebase/functions';

import { awaitResponse, REQUEST_TIMEOUT_MS } from './request';

/** Calls the function that `contract` declares. Rejects with an AppError. */
export async function callFunction<Contract extends CallableContract>(
  functions: Functions,
  contract: Contract,
  request: CallableInput<Contract>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<CallableOutput<Contract>> {
  const callable = httpsCallable<unknown, CallableOutput<Contract>>(functions, contract.name, {
    timeout: timeoutMs,
  });
  // The SDK sends `undefined` as null, which optional fields reject; JSON omits such keys.
  const payload: unknown = JSON.parse(JSON.stringify(request));
  // The SDK's own timeout does not cover the token refresh that precedes the request.
  const response = await awaitResponse(callable(payload), timeoutMs);
  return response.data;
}
