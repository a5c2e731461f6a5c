import { Platform } from 'react-native';

import { SignedUrlMediaStore } from '../services/SignedUrlMediaStore';
import type { FirebaseClients } from '../types/dataDependencies';
import type { AppDependencies } from '../types/dependencies';
import { backgroundScheduler } from './backgroundSync';
import { deviceEvents } from './deviceEvents';
import { expoBiometrics } from './expoBiometrics';
import { ExpoCamera } from './ExpoCamera';
import { expoFileStore, uploadFile } from './expoFileStore';
import { expoHaptics } from './expoHaptics';
import { expoLocation } from './expoLocation';
import { expoNotifier } from './expoNotifier';
import { expoPermissions } from './expoPermissions';
import { expoSecureStorage } from './expoSecureStorage';
import { expoSqlDriver } from './expoSqlDriver';
import { ExpoVideoPlayer } from './ExpoVideoPlayer';
import { ExpoVideoThumbnail } from './ExpoVideoThumbnail';
import { NativeMap } from './NativeMap';
import { openDirections } from './openDirections';
import { useExpoAudioPlayback } from './useExpoAudioPlayback';
import { useExpoAudioRecorder } from './useExpoAudioRecorder';

export function createPhoneDependencies(
  firebase: FirebaseClients,
  hasGoogleMapsKey: boolean,
): AppDependencies {
  return {
    firebase,
    sqlDriver: expoSqlDriver,
    fileStore: expoFileStore,
    mediaStore: new SignedUrlMediaStore(firebase.functions, uploadFile),
    deviceEvents,
    backgroundScheduler,
    notifier: expoNotifier,
    location: expoLocation,
    permissions: expoPermissions,
    Camera: ExpoCamera,
    useAudioRecorder: useExpoAudioRecorder,
    useAudioPlayback: useExpoAudioPlayback,
    VideoPlayer: ExpoVideoPlayer,
    VideoThumbnail: ExpoVideoThumbnail,
    // Google Maps crashes without a key. iOS uses Apple Maps, which needs none.
    Map: Platform.OS === 'android' && !hasGoogleMapsKey ? null : NativeMap,
    openDirections,
    haptics: expoHaptics,
    secureStorage: expoSecureStorage,
    biometrics: expoBiometrics,
  };
}
