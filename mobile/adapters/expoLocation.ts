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
  async watchFixes(onFix) {
    const subscription = await watchPositionAsync(
      // With the default distance interval, a phone that is standing still gets one fix only.
      { accuracy: Accuracy.High, timeInterval: FIX_INTERVAL_MS, distanceInterval: 0 },
      (location) => onFix(toPositionFix(location)),
    );
    return () => subscription.remove();
  },
};
