import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import { expoSecureStorage } from './expoSecureStorage';

declare module 'firebase/auth' {
  // The package declares this export only in its React Native entry, which TypeScript does not pick.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** SecureStore keys may hold only letters, digits, `.`, `-` and `_`. */
function toSecureKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

/** Keeps the Firebase refresh token in the keychain or keystore. */
export const authPersistence = getReactNativePersistence({
  getItem: (key) => expoSecureStorage.getItem(toSecureKey(key)),
  setItem: (key, value) => expoSecureStorage.setItem(toSecureKey(key), value),
  removeItem: (key) => expoSecureStorage.removeItem(toSecureKey(key)),
});
