import type { PositionFix, PositionSource } from '@shelfroute/mobile/types/position';

import { OUTLET_POSITION } from '../testing/builders';

export function buildFix(overrides: Partial<PositionFix> = {}): PositionFix {
  return { ...OUTLET_POSITION, accuracyM: 8, timestamp: Date.now(), isMocked: false, ...overrides };
}

export class FakePositionSource implements PositionSource {
  readonly watchers = new Set<(fix: PositionFix) => void>();

  /** By default the last known fix is always fresh and accurate. */
  constructor(private readonly getFix: () => PositionFix | null = buildFix) {}

  async getLastKnownFix(): Promise<PositionFix | null> {
    return this.getFix();
  }

  async watchFixes(onFix: (fix: PositionFix) => void): Promise<() => void> {
    this.watchers.add(onFix);
    return () => this.watchers.delete(onFix);
  }

  emitFix(fix: PositionFix): void {
    this.watchers.forEach((onFix) => onFix(fix));
  }
}
