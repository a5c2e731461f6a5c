import { expect, test } from 'vitest';

import { parseSettings } from './settings';

const environment = {
  VITE_FIREBASE_API_KEY: 'key',
  VITE_FIREBASE_PROJECT_ID: 'project',
};

test('names a missing setting', () => {
  const { problems } = parseSettings({ ...environment, VITE_FIREBASE_PROJECT_ID: '' });

  expect(problems).toEqual(['VITE_FIREBASE_PROJECT_ID is required']);
});

test('refuses a map style URL without TLS', () => {
  const result = parseSettings({
    ...environment,
    VITE_MAP_STYLE_URL: 'http://maps.example.com/style.json',
  });

  expect(result).toEqual({
    settings: undefined,
    problems: ['VITE_MAP_STYLE_URL must be an https:// URL'],
  });
});

test('reads an empty map style URL as none', () => {
  expect(
    parseSettings({ ...environment, VITE_MAP_STYLE_URL: '' }).settings.VITE_MAP_STYLE_URL,
  ).toBeNull();
});
