import type { Coordinates } from '@shelfroute/core/geo';

export interface PositionFix extends Coordinates {
  /** Null when the platform does not report it. */
  accuracyM: number | null;
  /** When the fix was measured, in epoch milliseconds. */
  timestamp: number;
  isMocked: boolean;
}

/** Both methods may reject, for example without permission; that counts as having no fix. */
export interface PositionSource {
  /** Returns the platform's cached fix, of any age, without waiting for a new one. */
  getLastKnownFix(): Promise<PositionFix | null>;
  /**
   * Reports high-accuracy fixes until the returned function is called. With `mayPrompt`, Android
   * asks the user to turn location on if it is off.
   */
  watchFixes(
    onFix: (fix: PositionFix) => void,
    options: { mayPrompt: boolean },
  ): Promise<() => void>;
}
