import { authPersistence } from '@shelfroute/mobile/adapters/authPersistence';
import { defineBackgroundSync } from '@shelfroute/mobile/adapters/backgroundSync';
import { createPhoneDependencies } from '@shelfroute/mobile/adapters/phoneDependencies';
import { App } from '@shelfroute/mobile/App';
import { isRunningInExpoGo, registerRootComponent } from 'expo';

import { createEmulatorClients } from './emulatorClients';

// Expo Go has its own key.
const hasGoogleMapsKey =
  isRunningInExpoGo() || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY);
const firebase = createEmulatorClients(authPersistence);
const dependencies = createPhoneDependencies(firebase, hasGoogleMapsKey);

defineBackgroundSync(dependencies);
registerRootComponent(() => <App dependencies={dependencies} />);
