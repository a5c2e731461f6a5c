import { renderHook } from '@testing-library/react-native';
import { watchPositionAsync } from 'expo-location';

import { useCurrentPosition } from './useCurrentPosition';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getLastKnownPositionAsync: async () => null,
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));
jest.mock('./useDependencies', () => ({
  useDependencies: () => ({
    location: jest.requireActual('../adapters/expoLocation').expoLocation,
  }),
}));
jest.mock('./useIsScreenVisible', () => ({ useIsScreenVisible: () => true }));
jest.mock('./usePermission', () => ({ usePermission: () => ({ state: 'granted' }) }));

test('following the position does not open the location settings dialog', () => {
  renderHook(useCurrentPosition);

  expect(watchPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
    expect.any(Function),
  );
});
