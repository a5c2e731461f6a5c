import { Linking, Platform } from 'react-native';

import type { DeviceDependencies } from '../types/dependencies';

/** Android offers every installed maps app for a `geo:` URI. iOS opens Apple Maps. */
export const openDirections: DeviceDependencies['openDirections'] = async ({ lat, lon, name }) => {
  // Parentheses delimit the label in a `geo:` URI, and `encodeURIComponent` keeps them.
  const label = encodeURIComponent(name.replace(/[()]/g, ' '));
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `maps://?daddr=${lat},${lon}&q=${label}`
      : `geo:${lat},${lon}?q=${lat},${lon}(${label})`,
  );
};
