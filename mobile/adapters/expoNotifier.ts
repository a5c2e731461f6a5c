import {
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { Notifier } from '../types/dataDependencies';

// Without a handler, a notification is dropped while the app is in the foreground.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const expoNotifier: Notifier = {
  async requestPermission() {
    const { status } = await getPermissionsAsync();
    if (status === PermissionStatus.UNDETERMINED) await requestPermissionsAsync();
  },
  async show(content) {
    await scheduleNotificationAsync({ identifier: content.title, content, trigger: null });
  },
};
