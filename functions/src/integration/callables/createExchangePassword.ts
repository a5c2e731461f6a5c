import { createExchangePasswordContract } from '@shelfroute/core/callables/integration';

import { ADMIN_ROLES } from '../../shared/access';
import { getReference } from '../../shared/collections';
import { defineCallable } from '../../shared/defineCallable';
import { createSecret, hashSecret } from '../oneC/sessions';
import { changeIntegrationSettings } from '../settings';

export const createExchangePassword = defineCallable(
  createExchangePasswordContract,
  { roles: ADMIN_ROLES },
  async (_, { org_id }) => {
    const password = createSecret();
    const credentials = { id: org_id, org_id, exchange_password_hash: hashSecret(password) };
    await getReference('integrationCredentials', org_id).set(credentials, { merge: true });
    await changeIntegrationSettings(org_id, () => ({ last_sign_in_at: null }));
    return { password };
  },
);
