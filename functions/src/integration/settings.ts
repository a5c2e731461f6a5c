import {
  createDefaultSettings,
  type IntegrationSettings,
} from '@shelfroute/core/records/integration';
import type { Transaction } from 'firebase-admin/firestore';

import { fetchRecord, getReference, runTransaction } from '../shared/collections';

export async function fetchIntegrationSettings(orgId: string, transaction?: Transaction) {
  const stored = await fetchRecord('integrationSettings', orgId, transaction);
  return stored ?? createDefaultSettings(orgId);
}

/** Applies the changes that `getChanges` derives from the stored settings, and returns the result. */
export function changeIntegrationSettings(
  orgId: string,
  getChanges: (stored: IntegrationSettings) => Partial<IntegrationSettings>,
): Promise<IntegrationSettings> {
  return runTransaction(async (transaction) => {
    const stored = await fetchIntegrationSettings(orgId, transaction);
    const settings = { ...stored, ...getChanges(stored) };
    transaction.set(getReference('integrationSettings', orgId), settings);
    return settings;
  });
}
