import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import type { DeviceEvents } from '../types/dataDependencies';

// By default NetInfo polls a Google address to test reachability, which this app does not use.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribeToAppState(status: AppStateStatus, listener: () => void) {
  const subscription = AppState.addEventListener('change', (nextStatus) => {
    if (nextStatus === status) listener();
  });
  return () => subscription.remove();
}

export const deviceEvents: DeviceEvents = {
  onConnectivityChange(listener) {
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS does not report a change that happened while the app was in the background.
    const unsubscribeFromForeground = deviceEvents.onForeground(() => void NetInfo.refresh());
    return () => {
      unsubscribe();
      unsubscribeFromForeground();
    };
  },
  onForeground: (listener) => subscribeToAppState('active', listener),
  onBackground: (listener) => subscribeToAppState('background', listener),
};
