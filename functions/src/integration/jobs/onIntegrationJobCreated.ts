import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import type { AddressPolicy } from '../jsonApi/addressPolicy';
import type { IntegrationJob } from '../records';

/** Each job has an instance, and so its memory, to itself. */
export function defineJobTrigger(isAddressAllowed: AddressPolicy) {
  const options = { document: 'integrationJobs/{id}', timeoutSeconds: 540, concurrency: 1 };
  return onDocumentCreated(options, async ({ data }) => {
    // Loaded on demand to keep the file readers and writers out of every function's cold start.
    const { runJob } = await import('./runJob');
    if (data) await runJob(data.data() as IntegrationJob, isAddressAllowed);
  });
}
