import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../../web/src/App';
import { AppProviders } from '../../web/src/AppProviders';
import { getLocalUrl, LOOPBACK_HOST, PROJECT_ID } from '../ports';
import { localPorts } from './localPorts';
import { TestLoginMenu } from './TestLoginMenu';
import { townMapStyle } from './townMapStyle';

const firebaseApp = initializeApp({ apiKey: 'demo', projectId: PROJECT_ID });
const auth = initializeAuth(firebaseApp, { persistence: browserLocalPersistence });
const functions = getFunctions(firebaseApp);

connectAuthEmulator(auth, getLocalUrl(localPorts.auth), { disableWarnings: true });
connectFunctionsEmulator(functions, LOOPBACK_HOST, localPorts.functions);
connectFirestoreEmulator(getFirestore(firebaseApp), LOOPBACK_HOST, localPorts.firestore);
lite.connectFirestoreEmulator(lite.getFirestore(firebaseApp), LOOPBACK_HOST, localPorts.firestore);

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <AppProviders dependencies={{ firebaseApp, auth, functions, mapStyle: townMapStyle }}>
      <App />
      <TestLoginMenu />
    </AppProviders>
  </StrictMode>,
);
