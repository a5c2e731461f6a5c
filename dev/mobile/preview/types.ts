import type { Locale } from '@shelfroute/core/records/fields';
import type { PermissionName, PermissionState } from '@shelfroute/mobile/types/device';
import type { PositionFix } from '@shelfroute/mobile/types/position';

export type PreviewPosition = Omit<PositionFix, 'timestamp'>;

/** The simulated device. It is stored in localStorage, so it survives a reload. */
export interface PreviewState {
  /** Null means no GPS signal. */
  position: PreviewPosition | null;
  permissions: Record<PermissionName, PermissionState>;
  isOffline: boolean;
  /** `real` uploads to the object server. The others are modes of `FakeMediaStore`. */
  mediaStore: 'real' | 'normal' | 'slow' | 'refuse';
  /** Whether reads of records answer, never answer or fail. Settings are always readable. */
  database: 'normal' | 'stalled' | 'failing';
  /** False simulates a camera that another app holds. */
  isCameraAvailable: boolean;
  biometrics: 'unavailable' | 'accept' | 'reject';
  /** False simulates Android without a Google Maps key. */
  hasMap: boolean;
  isMenuVisible: boolean;
}

declare global {
  interface Window {
    /** How end-to-end tests control the simulated device. */
    previewControls: {
      updatePreviewState(changes: Partial<PreviewState>): void;
      emitBarcode(barcode: string): void;
      setLocale(locale: Locale): Promise<void>;
      enterForeground(): void;
      deleteFiles(): Promise<void>;
    };
  }
}
