import type { SecureStorage } from '../types/device';

export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPT_COUNT = 5;
/** The app locks after this long in the background, so a glance at another app does not lock it. */
export const LOCK_DELAY_MS = 60_000;

export interface LockSettings {
  pinDigest: string;
  usesBiometrics: boolean;
  remainingAttemptCount: number;
}

export function shouldLock(backgroundedAt: number, now: number): boolean {
  // Setting the clock back must not postpone the lock.
  return now < backgroundedAt || now - backgroundedAt >= LOCK_DELAY_MS;
}

/** One user's PIN and its attempt counter, which survives a restart. */
export class AppLock {
  private readonly storageKey: string;

  constructor(
    private readonly storage: SecureStorage,
    private readonly computeDigest: (text: string) => Promise<string>,
    private readonly userId: string,
  ) {
    this.storageKey = `appLock.${userId}`;
  }

  /** Returns null when the lock is off. */
  async getSettings(): Promise<LockSettings | null> {
    const json = await this.storage.getItem(this.storageKey);
    return json === null ? null : (JSON.parse(json) as LockSettings);
  }

  async setPin(pin: string): Promise<void> {
    const settings = await this.getSettings();
    await this.saveSettings({
      pinDigest: await this.getPinDigest(pin),
      usesBiometrics: settings?.usesBiometrics ?? false,
      remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT,
    });
  }

  async setUsesBiometrics(usesBiometrics: boolean): Promise<void> {
    await this.updateSettings({ usesBiometrics });
  }

  async resetAttempts(): Promise<void> {
    await this.updateSettings({ remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT });
  }

  /** Once no attempts remain, every PIN is `exhausted`, the correct one included. */
  async verifyPin(pin: string): Promise<'correct' | 'wrong' | 'exhausted'> {
    const settings = await this.getSettings();
    if (!settings || settings.remainingAttemptCount === 0) return 'exhausted';

    // The attempt is counted first, so killing the app during the check does not undo it.
    const remainingAttemptCount = settings.remainingAttemptCount - 1;
    await this.saveSettings({ ...settings, remainingAttemptCount });
    if ((await this.getPinDigest(pin)) === settings.pinDigest) {
      await this.resetAttempts();
      return 'correct';
    }
    return remainingAttemptCount === 0 ? 'exhausted' : 'wrong';
  }

  async removePin(): Promise<void> {
    await this.storage.removeItem(this.storageKey);
  }

  private getPinDigest(pin: string): Promise<string> {
    return this.computeDigest(`${this.userId}:${pin}`);
  }

  private async updateSettings(changes: Partial<LockSettings>): Promise<void> {
    const settings = await this.getSettings();
    if (settings) await this.saveSettings({ ...settings, ...changes });
  }

  private saveSettings(settings: LockSettings): Promise<void> {
    return this.storage.setItem(this.storageKey, JSON.stringify(settings));
  }
}
