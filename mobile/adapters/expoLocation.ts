import {
  Accuracy,
  getLastKnownPositionAsync,
  type LocationObject,
  watchPositionAsync,
} from 'expo-location';

import type { PositionFix, PositionSource } from '../types/position';

const FIX_INTERVAL_MS = 1000;

function toPositionFix({ coords, timestamp, mocked }: LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports fractions of a millisecond.
    timestamp: Math.round(timestamp),
    // Only Android reports mocked locations.
    isMocked: mocked ?? false,
  };
}

export const expoLocation: PositionSource = {
  async getLastKnownFix() {
    const location = await getLastKnownPositionAsync();
    return location && toPositionFix(location);
  },
  async watchFixes(onFix, { mayPrompt }) {
    const subscription = await watchPositionAsync(
      {
        accuracy: Accuracy.High,
        timeInterval: FIX_INTERVAL_MS,
        // With the default distance interval, a phone that is standing still gets one fix only.
        distanceInterval: 0,
        mayShowUserSettingsDialog: mayPrompt,
      },
      (location) => onFix(toPositionFix(location)),
    );
    return () => subscription.remove();
  },
};
