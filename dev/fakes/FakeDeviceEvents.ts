import type { DeviceEvents, Unsubscribe } from '@shelfroute/mobile/types/dataDependencies';

export class FakeDeviceEvents implements DeviceEvents {
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>();
  private readonly foregroundListeners = new Set<() => void>();
  private readonly backgroundListeners = new Set<() => void>();
  private isOnline = true;

  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe {
    this.connectivityListeners.add(listener);
    listener(this.isOnline);
    return () => this.connectivityListeners.delete(listener);
  }

  onForeground(listener: () => void): Unsubscribe {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  onBackground(listener: () => void): Unsubscribe {
    this.backgroundListeners.add(listener);
    return () => this.backgroundListeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach((listener) => listener(isOnline));
  }

  enterBackground(): void {
    this.backgroundListeners.forEach((listener) => listener());
  }

  enterForeground(): void {
    this.foregroundListeners.forEach((listener) => listener());
  }
}
