/** A barcode counts again once it has been out of view for this long. */
export const RESCAN_DELAY_MS = 1000;

/** Turns the camera's stream of detections, several a second, into one result per scan. */
export class ScanFilter {
  private lastAccepted: { barcode: string; detectedAt: number } | null = null;

  /** Returns whether this detection is a new scan. While `isPaused`, none is. */
  acceptDetection(barcode: string, detectedAt: number, isPaused: boolean): boolean {
    const last = this.lastAccepted;
    const isStillInView =
      last?.barcode === barcode && detectedAt - last.detectedAt < RESCAN_DELAY_MS;
    const isAccepted = !isPaused && !isStillInView;
    if (isAccepted || last?.barcode === barcode) this.lastAccepted = { barcode, detectedAt };
    return isAccepted;
  }
}
