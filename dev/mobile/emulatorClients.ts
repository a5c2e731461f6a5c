import { createFirebaseClients } from '@shelfroute/mobile/adapters/firebaseClients';
import type { FirebaseClients } from '@shelfroute/mobile/types/dataDependencies';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../ports';

const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;
const ports = getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0));

export const INBOX_URL = `http://${host}:${ports.inbox}`;

export function createEmulatorClients(persistence: Persistence): FirebaseClients {
  const clients = createFirebaseClients({ projectId: PROJECT_ID, apiKey: 'demo' }, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectLiteFirestoreEmulator(clients.liteFirestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
