import { inviteUserContract } from '@shelfroute/core/callables/users';
import { HOUR_MS } from '@shelfroute/core/days';

import { ADMIN_ROLES, assertKnownRegion } from '../shared/access';
import { fetchOrganisation, runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';
import { createUser } from './accounts';
import { sendInvitation } from './sendInvitation';

const INVITATION_LIMIT: RateLimit = { name: 'invitation', maxCount: 500, windowMs: HOUR_MS };

export const inviteUser = defineCallable(
  inviteUserContract,
  { roles: ADMIN_ROLES },
  async (request, { org_id }) => {
    await consumeRateLimit(INVITATION_LIMIT, org_id);
    const organisation = await fetchOrganisation(org_id);
    if (request.region !== null) assertKnownRegion(organisation, request.region);
    const user = await runTransaction((transaction) =>
      createUser(transaction, { ...request, org_id }),
    );
    // The user can sign in without the message, so a delivery failure does not undo the invitation.
    const [delivery] = await Promise.allSettled([sendInvitation(user, organisation)]);
    return { user_id: user.id, is_email_sent: delivery.status === 'fulfilled' };
  },
);
