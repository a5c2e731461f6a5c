import { authPersistence } from '@shelfroute/mobile/adapters/authPersistence';
import { defineBackgroundSync } from '@shelfroute/mobile/adapters/backgroundSync';
import { uploadFile } from '@shelfroute/mobile/adapters/expoFileStore';
import { createPhoneDependencies } from '@shelfroute/mobile/adapters/phoneDependencies';
import { App } from '@shelfroute/mobile/App';
import { isRunningInExpoGo, registerRootComponent } from 'expo';

import { ForwardedMediaStore } from '../ForwardedMediaStore';
import { createEmulatorClients, DEV_HOST } from './emulatorClients';

// Expo Go has its own key.
const hasGoogleMapsKey =
  isRunningInExpoGo() || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY);
const firebase = createEmulatorClients(authPersistence);
const dependencies = {
  ...createPhoneDependencies(firebase, hasGoogleMapsKey),
  mediaStore: new ForwardedMediaStore(firebase.functions, uploadFile, DEV_HOST),
};

defineBackgroundSync(dependencies);
registerRootComponent(() => <App dependencies={dependencies} />);
