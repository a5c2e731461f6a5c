import { randomUUID } from 'node:crypto';

import type { Upload } from '@shelfroute/core/callables/integration';

import { getReference } from '../../shared/collections';

/** Queues the import of `uploads`, or the hourly exchange if there are none. A trigger runs it. */
export async function queueJob(orgId: string, uploads: Upload[] = []): Promise<void> {
  const job = { id: randomUUID(), org_id: orgId, created_at: Date.now(), uploads };
  await getReference('integrationJobs', job.id).create(job);
}
