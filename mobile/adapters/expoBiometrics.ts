import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { Biometrics } from '../types/device';

export const expoBiometrics: Biometrics = {
  isAvailable: isEnrolledAsync,
  async authenticate({ prompt, cancel }) {
    const result = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      // The fallback is the app's PIN: colleagues who share a phone all know its passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success;
  },
};
