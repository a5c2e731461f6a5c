import { updateIntegrationContract } from '@shelfroute/core/callables/integration';
import { AppError } from '@shelfroute/core/errors';
import { type IntegrationSettings, MODES_BY_TRANSPORT } from '@shelfroute/core/records/integration';

import { ADMIN_ROLES, assertKnownRegion } from '../../shared/access';
import { fetchOrganisation, getReference, runTransaction } from '../../shared/collections';
import { defineCallable } from '../../shared/defineCallable';
import { queueJob } from '../jobs/queueJob';
import { type AddressPolicy, parseApiUrl } from '../jsonApi/addressPolicy';
import { resolveHost } from '../jsonApi/sendRequest';
import { fetchIntegrationSettings } from '../settings';

const getOrigin = ({ api_url }: IntegrationSettings) => api_url && parseApiUrl(api_url).origin;

function assertValidChange(stored: IntegrationSettings, settings: IntegrationSettings): void {
  const min_number = stored.next_order_number;
  if (settings.next_order_number < min_number)
    throw new AppError('order_number_too_low', `next_order_number must be at least ${min_number}`, {
      min_number,
    });
  const { price_type_id, price_types, transport, api_url } = settings;
  if (price_type_id !== null && !price_types.some(({ id }) => id === price_type_id))
    throw new AppError('invalid_request', `price type "${price_type_id}" is unknown`, {
      field: 'price_type_id',
    });
  if (transport === 'json_api' && !api_url)
    throw new AppError('address_not_public', 'api_url is required for transport json_api');
}

export function defineUpdateIntegration(isAddressAllowed: AddressPolicy) {
  return defineCallable(
    updateIntegrationContract,
    { roles: ADMIN_ROLES },
    async ({ api_token, ...changes }, { org_id }) => {
      if (changes.api_url) await resolveHost(parseApiUrl(changes.api_url), isAddressAllowed);
      if (changes.default_region)
        assertKnownRegion(await fetchOrganisation(org_id), changes.default_region);

      await runTransaction(async (transaction) => {
        const stored = await fetchIntegrationSettings(org_id, transaction);
        const settings = { ...stored, ...changes };
        assertValidChange(stored, settings);
        transaction.set(getReference('integrationSettings', org_id), settings);
        transaction.update(getReference('organisations', org_id), {
          integration_mode: MODES_BY_TRANSPORT[settings.transport],
        });
        // A stored token is never sent to another host, where it could be read.
        if (api_token !== undefined || getOrigin(settings) !== getOrigin(stored)) {
          const credentials = { id: org_id, org_id, api_token: api_token ?? '' };
          transaction.set(getReference('integrationCredentials', org_id), credentials, {
            merge: true,
          });
        }
      });
      // The job applies the held prices.
      if (changes.price_type_id) await queueJob(org_id);
      return {};
    },
  );
}
