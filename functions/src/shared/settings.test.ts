import { expect, test } from 'vitest';

import { parseSettings } from './settings';

const ENVIRONMENT = {
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'no-reply@example.com',
  PANEL_URL: 'https://panel.example.com',
  STORAGE_ENDPOINT: 'https://storage.example.com',
  STORAGE_BUCKET: 'shelfroute',
  STORAGE_REGION: 'us-east-1',
  STORAGE_ACCESS_KEY_ID: 'key',
  STORAGE_SECRET_ACCESS_KEY: 'secret',
};

test.each(Object.keys(ENVIRONMENT))('names a missing %s', (name) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is required`);
});

test.each([
  ['SMTP_URL', 'smtp://mail.example.com:587?requireTLS=true'],
  ['SMTP_URL', 'smtp://127.0.0.1:1025'],
  ['PANEL_URL', 'http://localhost:5173'],
  ['STORAGE_ENDPOINT', 'http://[::1]:9000'],
])('accepts %s=%s', (name, value) => {
  expect(parseSettings({ ...ENVIRONMENT, [name]: value })[name]).toBe(value);
});

test.each([
  ['SMTP_URL', 'smtp://mail.example.com:587'],
  ['PANEL_URL', 'http://localhost.example.com'],
  ['STORAGE_ENDPOINT', 'http://127.0.0.1.example.com'],
])('refuses %s=%s for lack of TLS', (name, value) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must use TLS`);
});

test('names a setting that is not a URL', () => {
  expect(() => parseSettings({ ...ENVIRONMENT, PANEL_URL: 'panel' })).toThrow('PANEL_URL must be');
});
