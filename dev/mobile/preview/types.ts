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
  biometrics: 'unavailable' | 'accept' | 'reject';
  /** False simulates Android without a Google Maps key. */
  hasMap: boolean;
  isMenuVisible: boolean;
}

declare global {
  interface Window {
    /** What the dev menu does, for end-to-end tests. */
    previewControls: {
      updatePreviewState(changes: Partial<PreviewState>): void;
      emitBarcode(barcode: string): void;
    };
  }
}
