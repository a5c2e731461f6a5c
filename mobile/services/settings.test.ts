import { expect, test } from 'vitest';

import { parseSettings } from './settings';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: 'maps-key',
};

test('returns the Firebase options', () => {
  expect(parseSettings(ENVIRONMENT).firebaseOptions).toEqual({
    apiKey: 'api-key',
    projectId: 'project-id',
    appId: 'app-id',
  });
});

test('names every missing or empty variable', () => {
  const environment = {
    ...ENVIRONMENT,
    EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
    EXPO_PUBLIC_FIREBASE_APP_ID: '',
  };

  expect(() => parseSettings(environment)).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY is not set; EXPO_PUBLIC_FIREBASE_APP_ID is not set',
  );
});

test('treats an empty Google Maps key as absent', () => {
  const environment = { ...ENVIRONMENT, EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: '' };

  expect(parseSettings(environment).hasGoogleMapsKey).toBe(false);
});
