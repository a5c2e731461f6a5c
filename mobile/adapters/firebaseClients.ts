import { FUNCTIONS_REGION } from '@shelfroute/core/callables/contract';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClients } from '../types/dataDependencies';

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  // Firestore Lite otherwise logs the body of each failed request, answers included.
  setLogLevel('silent');
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
