import '../functionHarness';

import { randomUUID } from 'node:crypto';

import { createFirebaseClients } from '@shelfroute/mobile/adapters/firebaseClients';
import { getApp } from 'firebase-admin/app';
import { inMemoryPersistence } from 'firebase/auth';

export const FIRESTORE_ADDRESS = String(process.env.FIRESTORE_EMULATOR_HOST);

/** This test file's own project, which has the rules but no triggers. */
const projectId = getApp().options.projectId;

export async function clearProject(): Promise<void> {
  const url = `http://${FIRESTORE_ADDRESS}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`DELETE ${url} returned ${response.status}`);
}

/** The caller must connect each client that it uses to an emulator. */
export function createProjectClients() {
  return createFirebaseClients({ projectId, apiKey: 'demo' }, inMemoryPersistence, randomUUID());
}
