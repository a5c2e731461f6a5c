import { FUNCTIONS_REGION } from '@shelfroute/core/callables/contract';
import type { NetworkDependencies } from '@shelfroute/functions/integration/defineNetworkFunctions';
import { isPublicHttpsAddress } from '@shelfroute/functions/integration/jsonApi/addressPolicy';
import { getSettings } from '@shelfroute/functions/shared/settings';

import { getLocalUrl, getPorts, LOOPBACK_HOST, PROJECT_ID } from '../ports';

/** Also allows the fake CRM, which listens on loopback without TLS. */
export const localNetwork: NetworkDependencies = {
  isAddressAllowed: (protocol, ipAddress) =>
    ipAddress === LOOPBACK_HOST || isPublicHttpsAddress(protocol, ipAddress),
  getExchangeUrl: () => {
    const portOffset = Number(new URL(getSettings().PANEL_URL).port) - getPorts(0).panel;
    return `${getLocalUrl(getPorts(portOffset).functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}/exchangeWith1c`;
  },
};
