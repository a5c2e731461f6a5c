import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

declare module 'firebase/auth' {
  // The package declares this export only in its React Native entry, which TypeScript does not pick.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** The background task reads the session while the phone is locked. */
const STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore keys may hold only letters, digits, `.`, `-` and `_`. */
function toSecureKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

/** Keeps the Firebase refresh token in the keychain or keystore. */
export const authPersistence = getReactNativePersistence({
  getItem: (key) => getItemAsync(toSecureKey(key), STORE_OPTIONS),
  setItem: (key, value) => setItemAsync(toSecureKey(key), value, STORE_OPTIONS),
  removeItem: (key) => deleteItemAsync(toSecureKey(key), STORE_OPTIONS),
});
