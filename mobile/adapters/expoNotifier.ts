import {
  getPermissionsAsync,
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
    // From Android 13 on, `status` is `denied` even before the first prompt.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (!granted && canAskAgain) await requestPermissionsAsync();
  },
  async show(content) {
    await scheduleNotificationAsync({ identifier: content.title, content, trigger: null });
  },
};
