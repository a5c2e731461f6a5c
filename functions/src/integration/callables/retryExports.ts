import { retryExportsContract } from '@shelfroute/core/callables/integration';

import { ADMIN_ROLES } from '../../shared/access';
import { queryOrganisation } from '../../shared/collections';
import { defineCallable } from '../../shared/defineCallable';
import { runAll } from '../../shared/runAll';
import { requeueFailure } from '../export/exportStatus';
import { queueJob } from '../jobs/queueJob';

const CONCURRENT_TRANSACTION_COUNT = 20;

async function listFailureIds(orgId: string): Promise<string[]> {
  const { docs } = await queryOrganisation('exportFailures', orgId).select().get();
  return docs.map(({ id }) => id);
}

export const retryExports = defineCallable(
  retryExportsContract,
  { roles: ADMIN_ROLES, timeoutSeconds: 120 },
  async ({ failure_id }, { org_id }) => {
    const ids = failure_id ? [failure_id] : await listFailureIds(org_id);
    await runAll(ids, CONCURRENT_TRANSACTION_COUNT, (id) => requeueFailure(org_id, id));
    await queueJob(org_id);
    return {};
  },
);
