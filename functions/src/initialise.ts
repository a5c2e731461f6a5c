import { FUNCTIONS_REGION } from '@shelfroute/core/callables/contract';
import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { getSettings, SECRET_NAMES } from './shared/settings';

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', secrets: SECRET_NAMES });

// Secrets are absent while the CLI discovers functions, so settings are validated per instance.
onInit(getSettings);
