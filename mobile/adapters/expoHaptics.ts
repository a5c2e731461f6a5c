import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../types/device';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const expoHaptics: Haptics = {
  notify: (outcome) => void notificationAsync(FEEDBACK_TYPES[outcome]),
  tap: () => void impactAsync(),
};
