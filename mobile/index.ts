import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { authPersistence } from './adapters/authPersistence';
import { defineBackgroundSync } from './adapters/backgroundSync';
import { createFirebaseClients } from './adapters/firebaseClients';
import { createPhoneDependencies } from './adapters/phoneDependencies';
import { App } from './App';
import { parseSettings } from './services/settings';

// Expo inlines a variable only where its full name is written out.
const settings = parseSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
});
const firebase = createFirebaseClients(settings.firebaseOptions, authPersistence);
const dependencies = createPhoneDependencies(firebase, settings.hasGoogleMapsKey);

defineBackgroundSync(dependencies);
registerRootComponent(() => createElement(App, { dependencies }));
