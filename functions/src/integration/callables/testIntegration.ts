import { testIntegrationContract } from '@shelfroute/core/callables/integration';
import { MINUTE_MS } from '@shelfroute/core/days';
import { AppError } from '@shelfroute/core/errors';
import { IMPORT_SUBJECTS } from '@shelfroute/core/records/integrationRun';

import { ADMIN_ROLES } from '../../shared/access';
import { defineCallable } from '../../shared/defineCallable';
import { consumeRateLimit } from '../../shared/rateLimit';
import type { AddressPolicy } from '../jsonApi/addressPolicy';
import { createApiClient } from '../jsonApi/createApiClient';
import { fetchIntegrationSettings } from '../settings';

const TEST_LIMIT = { name: 'integration_test', maxCount: 20, windowMs: MINUTE_MS };

export function defineTestIntegration(isAddressAllowed: AddressPolicy) {
  const options = { roles: ADMIN_ROLES, timeoutSeconds: 120 };
  return defineCallable(testIntegrationContract, options, async (_, { org_id }) => {
    await consumeRateLimit(TEST_LIMIT, org_id);
    const settings = await fetchIntegrationSettings(org_id);
    if (settings.transport === 'none') throw new AppError('integration_off', 'transport is none');
    // The transports are loaded on demand to keep them out of every function's cold start.
    if (settings.transport === 'json_api') {
      const { fetchPage } = await import('../jsonApi/apiTransport');
      const client = await createApiClient(settings, isAddressAllowed);
      await Promise.all(IMPORT_SUBJECTS.map((subject) => fetchPage(client, subject)));
      return {};
    }
    const { testStorage } = await import('../files/fileTransport');
    await testStorage(org_id);
    // 1C is the client, so its sign-in is the only evidence of a connection.
    if (settings.transport === 'one_c' && settings.last_sign_in_at === null)
      throw new AppError(
        'exchange_not_connected',
        '1C has not signed in with the current password',
      );
    return {};
  });
}
