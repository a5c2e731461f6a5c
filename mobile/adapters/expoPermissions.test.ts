import { expect, test, vi } from 'vitest';

const getResponse = vi.hoisted(() => vi.fn());

vi.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: vi.fn(),
  requestRecordingPermissionsAsync: vi.fn(),
}));
vi.mock('expo-camera', () => ({ Camera: {} }));
vi.mock('expo-location', () => ({
  getForegroundPermissionsAsync: getResponse,
  requestForegroundPermissionsAsync: getResponse,
}));
vi.mock('react-native', () => ({ Linking: {} }));

async function launchWithDeniedLocation({ canAskAgain }: { canAskAgain: boolean }) {
  vi.resetModules();
  getResponse.mockResolvedValue({ status: 'denied', granted: false, canAskAgain });
  return (await import('./expoPermissions')).expoPermissions;
}

test('an expired one-time grant is undetermined', async () => {
  const permissions = await launchWithDeniedLocation({ canAskAgain: true });

  expect(await permissions.getState('location')).toBe('undetermined');
});

test('a permission that the user has just refused stays denied', async () => {
  const permissions = await launchWithDeniedLocation({ canAskAgain: true });

  await permissions.request('location');

  expect(await permissions.getState('location')).toBe('denied');
});

test('a blocked permission is denied', async () => {
  const permissions = await launchWithDeniedLocation({ canAskAgain: false });

  expect(await permissions.getState('location')).toBe('denied');
});
