import { onSchedule } from 'firebase-functions/v2/scheduler';

import { fetchRecords, getCollection } from '../../shared/collections';
import { runAll } from '../../shared/runAll';
import { queueJob } from './queueJob';

const CONCURRENT_WRITE_COUNT = 20;

/** Only queues the jobs, so that a slow or failing organisation delays no other. */
export const onIntegrationSchedule = onSchedule('20 * * * *', async () => {
  const query = getCollection('integrationSettings').where('transport', '!=', 'none');
  await runAll(await fetchRecords(query), CONCURRENT_WRITE_COUNT, ({ org_id }) => queueJob(org_id));
});
