import type { DeviceDependencies } from '@shelfroute/mobile/types/dependencies';
import type {
  Biometrics,
  Haptics,
  Permissions,
  SecureStorage,
} from '@shelfroute/mobile/types/device';
import type { PositionFix, PositionSource } from '@shelfroute/mobile/types/position';

import { getPreviewState, updatePreviewState } from '../preview/previewState';

const FIX_INTERVAL_MS = 1000;

function getFix(): PositionFix | null {
  const { position, permissions } = getPreviewState();
  const isPermitted = ['granted', 'approximate'].includes(permissions.location);
  return position && isPermitted ? { ...position, timestamp: Date.now() } : null;
}

export const fakeLocation: PositionSource = {
  getLastKnownFix: async () => getFix(),
  async watchFixes(onFix) {
    function reportFix() {
      const fix = getFix();
      if (fix) onFix(fix);
    }
    reportFix();
    const interval = setInterval(reportFix, FIX_INTERVAL_MS);
    return () => clearInterval(interval);
  },
};

/** The simulated user accepts every system prompt. */
export const fakePermissions: Permissions = {
  getState: async (name) => getPreviewState().permissions[name],
  async request(name) {
    const { permissions } = getPreviewState();
    if (permissions[name] !== 'undetermined') return permissions[name];
    updatePreviewState({ permissions: { ...permissions, [name]: 'granted' } });
    return 'granted';
  },
  openSettings: async () =>
    alert('A phone opens its settings here. Change the permission in the dev menu.'),
};

export const fakeSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

export const fakeBiometrics: Biometrics = {
  isAvailable: async () => getPreviewState().biometrics !== 'unavailable',
  authenticate: async () => getPreviewState().biometrics === 'accept',
};

export const fakeHaptics: Haptics = { notify() {}, tap() {} };

export const openFakeDirections: DeviceDependencies['openDirections'] = async (destination) =>
  alert(
    `A phone opens directions to ${destination.name} (${destination.lat}, ${destination.lon}).`,
  );
