// Imported first, because a function reads the global options when it is defined.
import '@shelfroute/functions/initialise';

import { defineNetworkFunctions } from '@shelfroute/functions/integration/defineNetworkFunctions';

import { localNetwork } from './network';

export * from '@shelfroute/functions/index';

// These replace the exports of the same names above.
export const { getIntegration, updateIntegration, testIntegration, onIntegrationJobCreated } =
  defineNetworkFunctions(localNetwork);
