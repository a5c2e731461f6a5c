import type { CallableContract, CallableOutput } from '@shelfroute/core/callables/contract';
import { AppError, type ErrorCode } from '@shelfroute/core/errors';
import type { Role, User } from '@shelfroute/core/records/user';
import * as logger from 'firebase-functions/logger';
import {
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/v2/https';
import type { z } from 'zod';

import { fetchRecord } from './collections';
import { parseInput } from './parseInput';

type ParsedRequest<Contract extends CallableContract> = z.output<Contract['request']>;

const STATUSES_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unexpected: 'internal',
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
};

function toHttpsError(error: unknown, functionName: string): HttpsError {
  if (!(error instanceof AppError)) {
    logger.error(`${functionName} failed`, error);
    return toHttpsError(new AppError('unexpected', `${functionName} failed`), functionName);
  }
  const { code, message, parameters } = error;
  const status = STATUSES_BY_ERROR_CODE[code] ?? 'failed-precondition';
  return new HttpsError(status, message, { code, parameters });
}

/** Checks the user document as well as the token, which outlives a change by up to an hour. */
async function authoriseCaller(auth: CallableRequest['auth'], roles: readonly Role[]) {
  if (!auth) throw new AppError('unauthenticated', 'request has no ID token');
  const user = await fetchRecord('users', auth.uid);
  if (!user?.active || user.org_id !== auth.token.org_id || user.role !== auth.token.role) {
    throw new AppError('forbidden', `user ${auth.uid} is inactive or has outdated token claims`);
  }
  if (!roles.includes(user.role)) {
    throw new AppError('forbidden', `role must be ${roles.join(' or ')}, received ${user.role}`);
  }
  return user;
}

function onCallWithAppErrors<Response>(
  functionName: string,
  options: CallableOptions,
  handler: (request: CallableRequest<unknown>) => Promise<Response>,
) {
  return onCall<unknown, Promise<Response>>(options, async (request) => {
    try {
      return await handler(request);
    } catch (error) {
      throw toHttpsError(error, functionName);
    }
  });
}

/** Defines a callable for active users in `roles`. `handler` calls `assertAccess` on each record. */
export function defineCallable<Contract extends CallableContract>(
  contract: Contract,
  { roles, ...options }: CallableOptions & { roles: readonly Role[] },
  handler: (request: ParsedRequest<Contract>, caller: User) => Promise<CallableOutput<Contract>>,
) {
  return onCallWithAppErrors(contract.name, options, async ({ auth, data }) => {
    const caller = await authoriseCaller(auth, roles);
    return handler(parseInput<Contract['request']>(contract.request, data, 'request'), caller);
  });
}

/** Defines a callable that needs no sign-in. */
export function definePublicCallable<Contract extends CallableContract>(
  contract: Contract,
  handler: (request: ParsedRequest<Contract>) => Promise<CallableOutput<Contract>>,
) {
  return onCallWithAppErrors(contract.name, {}, ({ data }) =>
    handler(parseInput<Contract['request']>(contract.request, data, 'request')),
  );
}
