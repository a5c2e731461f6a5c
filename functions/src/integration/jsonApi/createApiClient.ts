import type { IntegrationSettings } from '@shelfroute/core/records/integration';

import { fetchRecord } from '../../shared/collections';
import type { AddressPolicy } from './addressPolicy';
import { ApiClient } from './ApiClient';

export async function createApiClient(
  { org_id, api_url }: IntegrationSettings,
  isAddressAllowed: AddressPolicy,
): Promise<ApiClient> {
  const credentials = await fetchRecord('integrationCredentials', org_id);
  return new ApiClient({ baseUrl: api_url, token: credentials?.api_token, isAddressAllowed });
}
