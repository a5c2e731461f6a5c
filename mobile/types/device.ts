import type { Coordinates } from '@shelfroute/core/geo';
import type { MediaContentType } from '@shelfroute/core/records/media';
import type { Tone } from '@shelfroute/core/theme';
import type { Ref } from 'react';

export type PermissionName = 'location' | 'camera' | 'microphone';
/** `approximate` applies to location only: access is granted, but precise location is off. */
export type PermissionState = 'undetermined' | 'granted' | 'approximate' | 'denied';

export interface Permissions {
  getState(name: PermissionName): Promise<PermissionState>;
  /** Shows the system prompt if the system still allows one. */
  request(name: PermissionName): Promise<PermissionState>;
  openSettings(): Promise<void>;
}

export interface CameraHandle {
  /** Resolves with the URI of a compressed JPEG. */
  takePhoto(): Promise<string>;
  /** Resolves when the recording ends: by `stopRecording`, a limit or an interruption. */
  recordVideo(): Promise<{ uri: string; contentType: MediaContentType }>;
  stopRecording(): void;
}

/** The viewfinder fills its parent and holds the camera while mounted. Remount it to change `mode`. */
export interface CameraProps {
  ref?: Ref<CameraHandle>;
  mode: 'photo' | 'video';
  isTorchOn: boolean;
  onReady?: () => void;
  onError: () => void;
  /** Enables scanning. Called for every frame that contains a barcode. */
  onBarcode?: (barcode: string) => void;
}

export interface AudioRecorder {
  /** True while the system has paused the recording, for example during a call. */
  isInterrupted: boolean;
  durationS: number;
  /** Input level from 0 to 1. */
  level: number;
  start(): Promise<void>;
  stop(): Promise<{ uri: string; durationS: number }>;
}

export interface AudioPlayback {
  status: 'loading' | 'paused' | 'playing' | 'failed';
  positionS: number;
  isAtEnd: boolean;
  play(): void;
  pause(): void;
  seekTo(positionS: number): void;
}

export interface VideoPlayerProps {
  uri: string;
  onError: () => void;
}

export interface MapPin extends Coordinates {
  id: string;
  name: string;
  address: string;
  /** Defaults to `primary`. */
  tone?: Tone;
}

/** The map fills its parent. */
export interface MapProps {
  center: Coordinates;
  /** The distance from `center` that must be visible in every direction. */
  visibleRadiusM: number;
  pins: MapPin[];
  position: Coordinates | null;
  /** Draws a circle of this radius around `center`. */
  circleRadiusM?: number;
  selectedPinId?: string | null;
  /** A map without this callback is a static picture that ignores gestures. */
  onPinPress?: (pinId: string) => void;
}

export interface Haptics {
  notify(outcome: 'success' | 'error'): void;
  tap(): void;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Biometrics {
  /** Whether the phone has a fingerprint or a face enrolled. */
  isAvailable(): Promise<boolean>;
  authenticate(labels: { prompt: string; cancel: string }): Promise<boolean>;
}
