import { MINUTE_MS } from '@shelfroute/core/days';
import { AppError } from '@shelfroute/core/errors';
import { RUN_TIMEOUT_MS } from '@shelfroute/core/records/integrationRun';
import { delay } from 'es-toolkit';

import { fetchRecord, getReference, runTransaction } from '../../shared/collections';

const MAX_WAIT_MS = 2 * MINUTE_MS;
const POLL_INTERVAL_MS = 1000;

function acquireLock(orgId: string): Promise<boolean> {
  return runTransaction(async (transaction) => {
    const lock = await fetchRecord('integrationLocks', orgId, transaction);
    if (lock && lock.expires_at > Date.now()) return false;
    const expires_at = Date.now() + RUN_TIMEOUT_MS;
    transaction.set(getReference('integrationLocks', orgId), { id: orgId, expires_at });
    return true;
  });
}

/** Runs `action` while no other job of the organisation runs, or throws `integration_busy`. */
export async function runExclusively<Result>(orgId: string, action: () => Promise<Result>) {
  const deadline = Date.now() + MAX_WAIT_MS;
  while (!(await acquireLock(orgId))) {
    if (Date.now() > deadline)
      throw new AppError('integration_busy', `organisation ${orgId} is locked by another job`);
    await delay(POLL_INTERVAL_MS);
  }
  try {
    return await action();
  } finally {
    await getReference('integrationLocks', orgId).delete();
  }
}
