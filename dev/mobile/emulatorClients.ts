import { createFirebaseClients } from '@shelfroute/mobile/adapters/firebaseClients';
import type { FirebaseClients } from '@shelfroute/mobile/types/dataDependencies';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../ports';

export const DEV_HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;
const ports = getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0));

export const INBOX_URL = `http://${DEV_HOST}:${ports.inbox}`;

export function createEmulatorClients(persistence: Persistence): FirebaseClients {
  const clients = createFirebaseClients({ projectId: PROJECT_ID, apiKey: 'demo' }, persistence);
  connectAuthEmulator(clients.auth, `http://${DEV_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, DEV_HOST, ports.firestore);
  connectLiteFirestoreEmulator(clients.liteFirestore, DEV_HOST, ports.firestore);
  connectFunctionsEmulator(clients.functions, DEV_HOST, ports.functions);
  return clients;
}
