import { expect, test } from 'vitest';

import { parseSettings } from './settings';

const environment = {
  VITE_FIREBASE_API_KEY: 'key',
  VITE_FIREBASE_PROJECT_ID: 'project',
};

test('names a missing setting', () => {
  expect(() => parseSettings({ ...environment, VITE_FIREBASE_PROJECT_ID: '' })).toThrow(
    'VITE_FIREBASE_PROJECT_ID is required',
  );
});

test('refuses a map style URL without TLS', () => {
  expect(() =>
    parseSettings({ ...environment, VITE_MAP_STYLE_URL: 'http://maps.example.com/style.json' }),
  ).toThrow('VITE_MAP_STYLE_URL must be an https:// URL');
});

test('reads an empty map style URL as none', () => {
  expect(parseSettings({ ...environment, VITE_MAP_STYLE_URL: '' }).VITE_MAP_STYLE_URL).toBeNull();
});
