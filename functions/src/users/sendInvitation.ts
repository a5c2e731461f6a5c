import type { Organisation } from '@shelfroute/core/records/organisation';
import type { User } from '@shelfroute/core/records/user';

import { sendMail } from '../mail/sendMail';
import { getSettings } from '../shared/settings';

export function sendInvitation(user: User, organisation: Organisation): Promise<void> {
  return sendMail(user, user.role === 'worker' ? 'workerInvitation' : 'managerInvitation', {
    name: user.full_name,
    email: user.email,
    organisation: organisation.name,
    url: getSettings().PANEL_URL,
  });
}
