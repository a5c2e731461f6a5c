import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { afterEach, expect, test, vi } from 'vitest';

import { expoNotifier } from './expoNotifier';

vi.mock('expo-notifications', () => ({
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));

const DENIED = { status: 'denied', granted: false };

afterEach(() => vi.resetAllMocks());

test('prompts when Android reports denied before the first prompt', async () => {
  vi.mocked(getPermissionsAsync).mockResolvedValue({ ...DENIED, canAskAgain: true });

  await expoNotifier.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalled();
});

test('does not prompt once the permission is blocked', async () => {
  vi.mocked(getPermissionsAsync).mockResolvedValue({ ...DENIED, canAskAgain: false });

  await expoNotifier.requestPermission();

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});
