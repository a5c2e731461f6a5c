import { verifyCodeContract } from '@shelfroute/core/callables/auth';
import type { CallableInput } from '@shelfroute/core/callables/contract';
import { type Auth, signInWithCustomToken } from 'firebase/auth';
import type { Functions } from 'firebase/functions';

import { callFunction } from './callFunction';
import { awaitResponse } from './request';

/** Exchanges an e-mailed code for a Firebase session. Rejects with an AppError. */
export async function signInWithCode(
  { auth, functions }: { auth: Auth; functions: Functions },
  request: CallableInput<typeof verifyCodeContract>,
): Promise<void> {
  const { token } = await callFunction(functions, verifyCodeContract, request);
  await awaitResponse(signInWithCustomToken(auth, token));
}
