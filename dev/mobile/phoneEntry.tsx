import { authPersistence } from '@shelfroute/mobile/adapters/authPersistence';
import { defineBackgroundSync } from '@shelfroute/mobile/adapters/backgroundSync';
import { uploadFile } from '@shelfroute/mobile/adapters/expoFileStore';
import { createPhoneDependencies } from '@shelfroute/mobile/adapters/phoneDependencies';
import { App } from '@shelfroute/mobile/App';
import { SignedUrlMediaStore } from '@shelfroute/mobile/services/SignedUrlMediaStore';
import { isRunningInExpoGo, registerRootComponent } from 'expo';

import { LOOPBACK_HOST } from '../ports';
import { createEmulatorClients, DEV_HOST } from './emulatorClients';

// Expo Go has its own key.
const hasGoogleMapsKey =
  isRunningInExpoGo() || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY);
const firebase = createEmulatorClients(authPersistence);
const dependencies = {
  ...createPhoneDependencies(firebase, hasGoogleMapsKey),
  // Signed URLs name the loopback address, which on a phone is the phone itself.
  mediaStore: new SignedUrlMediaStore(firebase.functions, (localUri, url, options) =>
    uploadFile(localUri, url.replace(LOOPBACK_HOST, DEV_HOST), options),
  ),
};

defineBackgroundSync(dependencies);
registerRootComponent(() => <App dependencies={dependencies} />);
