import { resendInvitationContract } from '@shelfroute/core/callables/users';
import { HOUR_MS } from '@shelfroute/core/days';
import { AppError } from '@shelfroute/core/errors';

import { ADMIN_ROLES, assertAccess } from '../shared/access';
import { fetchOrganisation, requireRecord } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';
import { sendInvitation } from './sendInvitation';

const RESEND_LIMIT: RateLimit = { name: 'invitation_resend', maxCount: 5, windowMs: HOUR_MS };

export const resendInvitation = defineCallable(
  resendInvitationContract,
  { roles: ADMIN_ROLES },
  async ({ user_id }, caller) => {
    const user = await requireRecord('users', user_id);
    assertAccess(caller, user);
    if (!user.active) throw new AppError('user_inactive', `user ${user_id} is inactive`);
    await consumeRateLimit(RESEND_LIMIT, user_id);
    await sendInvitation(user, await fetchOrganisation(user.org_id));
    return {};
  },
);
