import { getIntegrationContract } from '@shelfroute/core/callables/integration';
import { RUN_TIMEOUT_MS } from '@shelfroute/core/records/integrationRun';

import { ADMIN_ROLES } from '../../shared/access';
import { fetchRecord, fetchRecords, queryOrganisation } from '../../shared/collections';
import { defineCallable } from '../../shared/defineCallable';
import { getSettings } from '../../shared/settings';
import { fetchIntegrationSettings } from '../settings';

const MAX_LISTED_FAILURE_COUNT = 50;

export function defineGetIntegration(getExchangeUrl: () => string) {
  return defineCallable(getIntegrationContract, { roles: ADMIN_ROLES }, async (_, { org_id }) => {
    // Read first: a job that has ended by now has also written everything that is read below.
    const jobs = await fetchRecords(queryOrganisation('integrationJobs', org_id));
    const failureQuery = queryOrganisation('exportFailures', org_id);
    const [settings, credentials, failures, failureCount] = await Promise.all([
      fetchIntegrationSettings(org_id),
      fetchRecord('integrationCredentials', org_id),
      fetchRecords(failureQuery.orderBy('failed_at', 'desc').limit(MAX_LISTED_FAILURE_COUNT)),
      failureQuery.count().get(),
    ]);
    return {
      settings,
      exchange_url: getExchangeUrl(),
      bucket: getSettings().STORAGE_BUCKET,
      has_exchange_password: Boolean(credentials?.exchange_password_hash),
      has_api_token: Boolean(credentials?.api_token),
      is_running: jobs.some(({ created_at }) => created_at > Date.now() - RUN_TIMEOUT_MS),
      failures,
      failure_count: failureCount.data().count,
    };
  });
}
