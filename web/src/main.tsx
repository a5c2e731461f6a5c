import { FUNCTIONS_REGION } from '@shelfroute/core/callables/contract';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { renderPanel } from './renderPanel';
import { renderRoot } from './renderRoot';
import { parseSettings, type Settings } from './settings';
import { SettingsNotice } from './shell/SettingsNotice';

function startPanel(settings: Settings): void {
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
}

const { settings, problems } = parseSettings(import.meta.env);
if (settings) startPanel(settings);
else renderRoot(<SettingsNotice problems={problems} />);
