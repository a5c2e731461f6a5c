import { FUNCTIONS_REGION } from '@shelfroute/core/callables/contract';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { renderPanel } from '../../web/src/renderPanel';
import { getLocalUrl, LOOPBACK_HOST, PROJECT_ID } from '../ports';
import { closeListenersOnUnload } from './closeListenersOnUnload';
import { localPorts } from './localPorts';
import { TestLoginMenu } from './TestLoginMenu';
import { townMapStyle } from './townMapStyle';

const firebaseApp = initializeApp({ apiKey: 'demo', projectId: PROJECT_ID });
const auth = initializeAuth(firebaseApp, { persistence: browserLocalPersistence });
const functions = getFunctions(firebaseApp, FUNCTIONS_REGION);

connectAuthEmulator(auth, getLocalUrl(localPorts.auth), { disableWarnings: true });
connectFunctionsEmulator(functions, LOOPBACK_HOST, localPorts.functions);
connectFirestoreEmulator(getFirestore(firebaseApp), LOOPBACK_HOST, localPorts.firestore);
lite.connectFirestoreEmulator(lite.getFirestore(firebaseApp), LOOPBACK_HOST, localPorts.firestore);
closeListenersOnUnload(getFirestore(firebaseApp));

renderPanel({ firebaseApp, auth, functions, mapStyle: townMapStyle }, <TestLoginMenu />);
