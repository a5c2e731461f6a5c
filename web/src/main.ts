import { FUNCTIONS_REGION } from '@shelfroute/core/callables/contract';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { renderPanel } from './renderPanel';
import { parseSettings } from './settings';

const settings = parseSettings(import.meta.env);
const firebaseApp = initializeApp({
  apiKey: settings.VITE_FIREBASE_API_KEY,
  projectId: settings.VITE_FIREBASE_PROJECT_ID,
});

renderPanel({
  firebaseApp,
  auth: initializeAuth(firebaseApp, { persistence: browserLocalPersistence }),
  functions: getFunctions(firebaseApp, FUNCTIONS_REGION),
  mapStyle: settings.VITE_MAP_STYLE_URL,
});
