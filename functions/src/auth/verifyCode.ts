import { verifyCodeContract } from '@shelfroute/core/callables/auth';
import { getAuth } from 'firebase-admin/auth';

import { getReference } from '../shared/collections';
import { definePublicCallable } from '../shared/defineCallable';
import { resetRateLimit } from '../shared/rateLimit';
import { requireActiveUserByEmail, setTokenClaims } from '../users/accounts';
import { CODE_LIMITS, redeemCode } from './signInCodes';

export const verifyCode = definePublicCallable(verifyCodeContract, async ({ email, code }) => {
  const user = await requireActiveUserByEmail(email);
  await redeemCode(user.id, code);
  await Promise.all([
    setTokenClaims(user),
    getReference('users', user.id).update({ last_sign_in_at: Date.now() }),
    ...CODE_LIMITS.map((limit) => resetRateLimit(limit, user.id)),
  ]);
  // Claims in the custom token would override every later role change, so it carries none.
  return { token: await getAuth().createCustomToken(user.id) };
});
