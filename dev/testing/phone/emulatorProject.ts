import '../functionHarness';

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createFirebaseClients } from '@shelfroute/mobile/adapters/firebaseClients';
import { getApp } from 'firebase-admin/app';
import { inMemoryPersistence } from 'firebase/auth';

import { getProjectPath } from '../../stack/paths';

export const FIRESTORE_ADDRESS = String(process.env.FIRESTORE_EMULATOR_HOST);

/** The project of the handler tests, in which no trigger runs. */
const projectId = getApp().options.projectId;

async function requestEmulator(method: string, path: string, body?: unknown): Promise<void> {
  const url = `http://${FIRESTORE_ADDRESS}/emulator/v1/projects/${projectId}${path}`;
  const response = await fetch(url, { method, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}`);
}

export async function loadRules(): Promise<void> {
  const content = await readFile(getProjectPath('firestore/firestore.rules'), 'utf8');
  await requestEmulator('PUT', ':securityRules', { rules: { files: [{ content }] } });
}

export function clearProject(): Promise<void> {
  return requestEmulator('DELETE', '/databases/(default)/documents');
}

/** The caller must connect each client that it uses to an emulator. */
export function createProjectClients() {
  return createFirebaseClients({ projectId, apiKey: 'demo' }, inMemoryPersistence, randomUUID());
}
