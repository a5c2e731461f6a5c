import type { Page } from '@playwright/test';
import type { Coordinates } from '@shelfroute/core/geo';
import type { Locale } from '@shelfroute/core/records/fields';
import type { PreviewState } from '@shelfroute/dev/mobile/preview/types';
import { RESCAN_DELAY_MS } from '@shelfroute/core/ScanFilter';
import type { PermissionName, PermissionState } from '@shelfroute/mobile/types/device';

/** The simulated phone behind an open preview page. Its state survives a reload. */
export class PreviewDevice {
  private lastBarcode: string | null = null;

  constructor(private readonly page: Page) {}

  async update(changes: Partial<PreviewState>): Promise<void> {
    await this.page.evaluate((value) => window.previewControls.updatePreviewState(value), changes);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.update({ isOffline });
  }

  async moveTo({ lat, lon }: Coordinates, accuracyM = 8): Promise<void> {
    await this.update({ position: { lat, lon, accuracyM, isMocked: false } });
  }

  /** Grants every other permission. */
  async setPermission(name: PermissionName, state: PermissionState): Promise<void> {
    await this.update({
      permissions: { location: 'granted', camera: 'granted', microphone: 'granted', [name]: state },
    });
  }

  /** Changes the language on any screen, without the server. */
  async setLocale(locale: Locale): Promise<void> {
    await this.page.evaluate((value) => window.previewControls.setLocale(value), locale);
  }

  /** Makes the app send its queue, without reopening its listeners as Retry now does. */
  async enterForeground(): Promise<void> {
    await this.page.evaluate(() => window.previewControls.enterForeground());
  }

  /** Deletes the captured files without telling the app. */
  async deleteFiles(): Promise<void> {
    await this.page.evaluate(() => window.previewControls.deleteFiles());
  }

  /** Shows `barcode` to the open scanner. */
  async scanBarcode(barcode: string): Promise<void> {
    await this.page.getByTestId('viewfinder').waitFor();
    // The scanner ignores a barcode that has not been out of view for this long.
    if (barcode === this.lastBarcode) await this.page.waitForTimeout(RESCAN_DELAY_MS);
    this.lastBarcode = barcode;
    await this.page.evaluate((value) => window.previewControls.emitBarcode(value), barcode);
  }
}
