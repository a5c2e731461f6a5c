import { FUNCTIONS_REGION } from '@shelfroute/core/callables/contract';
import { projectID } from 'firebase-functions/params';

import { defineNetworkFunctions } from './defineNetworkFunctions';
import { isPublicHttpsAddress } from './jsonApi/addressPolicy';

export { createExchangePassword } from './callables/createExchangePassword';
export { createImportUploadUrl } from './callables/createImportUploadUrl';
export { downloadExportBatch } from './callables/downloadExportBatch';
export { retryExports } from './callables/retryExports';
export { runIntegration } from './callables/runIntegration';
export { onIntegrationSchedule } from './jobs/onIntegrationSchedule';
export { exchangeWith1c } from './oneC/exchangeWith1c';

export const { getIntegration, updateIntegration, testIntegration, onIntegrationJobCreated } =
  defineNetworkFunctions({
    isAddressAllowed: isPublicHttpsAddress,
    getExchangeUrl: () =>
      `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net/exchangeWith1c`,
  });
