import { DAY_MS } from '@shelfroute/core/days';
import { getFirestore, type Query } from 'firebase-admin/firestore';

import { MAX_BATCH_SIZE, queryOrganisation } from '../../shared/collections';
import { deleteAbandonedUploads } from '../import/uploads';

const RUN_RETENTION_MS = 90 * DAY_MS;

async function deleteResults(query: Query): Promise<void> {
  const { docs } = await query.limit(MAX_BATCH_SIZE).select().get();
  const batch = getFirestore().batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
}

export async function deleteExpiredRecords(orgId: string): Promise<void> {
  const now = Date.now();
  await Promise.all([
    deleteResults(queryOrganisation('exchangeSessions', orgId).where('expires_at', '<', now)),
    deleteResults(queryOrganisation('exchangeFiles', orgId).where('expires_at', '<', now)),
    deleteResults(
      queryOrganisation('integrationJobs', orgId).where('created_at', '<', now - DAY_MS),
    ),
    deleteResults(
      queryOrganisation('integrationRuns', orgId)
        .where('started_at', '<', now - RUN_RETENTION_MS)
        .orderBy('started_at', 'desc'),
    ),
    deleteAbandonedUploads(orgId),
  ]);
}
