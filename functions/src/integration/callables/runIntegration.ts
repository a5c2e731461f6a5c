import { runIntegrationContract } from '@shelfroute/core/callables/integration';
import { MINUTE_MS } from '@shelfroute/core/days';

import { ADMIN_ROLES } from '../../shared/access';
import { defineCallable } from '../../shared/defineCallable';
import { consumeRateLimit } from '../../shared/rateLimit';
import { queueJob } from '../jobs/queueJob';

const RUN_LIMIT = { name: 'integration_run', maxCount: 30, windowMs: 10 * MINUTE_MS };

export const runIntegration = defineCallable(
  runIntegrationContract,
  { roles: ADMIN_ROLES },
  async ({ uploads }, { org_id }) => {
    await consumeRateLimit(RUN_LIMIT, org_id);
    await queueJob(org_id, uploads);
    return {};
  },
);
