import type { DeviceEvents, Unsubscribe } from '@shelfroute/mobile/types/dataDependencies';

export class FakeDeviceEvents implements DeviceEvents {
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>();
  private readonly foregroundListeners = new Set<() => void>();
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

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach((listener) => listener(isOnline));
  }

  enterForeground(): void {
    this.foregroundListeners.forEach((listener) => listener());
  }
}
