import { requestCodeContract } from '@shelfroute/core/callables/auth';

import { sendMail } from '../mail/sendMail';
import { definePublicCallable } from '../shared/defineCallable';
import { consumeRateLimit } from '../shared/rateLimit';
import { requireActiveUserByEmail } from '../users/accounts';
import { CODE_LIMITS, issueCode, RESEND_LIMIT } from './signInCodes';

export const requestCode = definePublicCallable(requestCodeContract, async ({ email }) => {
  const user = await requireActiveUserByEmail(email);
  for (const limit of CODE_LIMITS) await consumeRateLimit(limit, user.id);
  await sendMail(user, 'signInCode', { code: await issueCode(user.id) });
  return { resend_delay_s: RESEND_LIMIT.windowMs / 1000 };
});
