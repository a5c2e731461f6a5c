/** A barcode counts again once it has been out of view for this long. */
export const RESCAN_DELAY_MS = 1000;

/** Turns the camera's stream of sightings, several a second, into one result per scan. */
export class ScanFilter {
  private lastAccepted: { barcode: string; seenAt: number } | null = null;

  /** Returns whether this sighting is a new scan. While `isPaused`, none is. */
  acceptSighting(barcode: string, seenAt: number, isPaused: boolean): boolean {
    const last = this.lastAccepted;
    const isStillInView = last?.barcode === barcode && seenAt - last.seenAt < RESCAN_DELAY_MS;
    const isAccepted = !isPaused && !isStillInView;
    if (isAccepted || last?.barcode === barcode) this.lastAccepted = { barcode, seenAt };
    return isAccepted;
  }
}
