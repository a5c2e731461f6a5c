import type { Coordinates } from '@shelfroute/core/geo';
import type { ComponentType } from 'react';

import type { DataDependencies } from './dataDependencies';
import type {
  AudioPlayback,
  AudioRecorder,
  Biometrics,
  CameraProps,
  Haptics,
  MapProps,
  Permissions,
  SecureStorage,
  VideoPlayerProps,
} from './device';

/** The hardware and system features that screens use. */
export interface DeviceDependencies {
  permissions: Permissions;
  Camera: ComponentType<CameraProps>;
  useAudioRecorder(): AudioRecorder;
  useAudioPlayback(uri: string): AudioPlayback;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Fills its parent with the first frame of a video. */
  VideoThumbnail: ComponentType<{ uri: string }>;
  /** Null on Android without a Google Maps key. */
  Map: ComponentType<MapProps> | null;
  /** Opens a route to `destination` in the phone's maps app. */
  openDirections(destination: Coordinates & { name: string }): Promise<void>;
  haptics: Haptics;
  secureStorage: SecureStorage;
  biometrics: Biometrics;
}

/** Everything that an entry point passes to `App`. */
export interface AppDependencies extends DataDependencies, DeviceDependencies {}
