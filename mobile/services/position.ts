import { MINUTE_MS } from '@shelfroute/core/days';
import type { DeviceFlag } from '@shelfroute/core/records/visit';

import type { PositionFix, PositionSource } from '../types/position';

export const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
export const MAX_FIX_ACCURACY_M = 100;
export const FIX_TIMEOUT_MS = 30_000;

export interface VisitPosition {
  fix: PositionFix | null;
  flags: DeviceFlag[];
}

export function isRecent(fix: PositionFix, instant = Date.now()): boolean {
  return instant - fix.timestamp <= MAX_FIX_AGE_MS;
}

function getAccuracyM(fix: PositionFix): number {
  return fix.accuracyM ?? Infinity;
}

function isAcceptable(fix: PositionFix): boolean {
  return isRecent(fix) && getAccuracyM(fix) <= MAX_FIX_ACCURACY_M;
}

function isBetter(candidate: PositionFix, best: PositionFix | null): boolean {
  if (!best) return true;
  return isRecent(candidate) && isRecent(best)
    ? getAccuracyM(candidate) <= getAccuracyM(best)
    : candidate.timestamp >= best.timestamp;
}

/** Resolves with the first acceptable fix, or on timeout or abort with the best one seen. */
function waitForFix(source: PositionSource, signal?: AbortSignal): Promise<PositionFix | null> {
  return new Promise((resolve) => {
    let bestFix: PositionFix | null = null;
    const timer = setTimeout(finish, FIX_TIMEOUT_MS);
    signal?.addEventListener('abort', finish);
    const subscription = source.watchFixes(considerFix, { mayPrompt: true }).catch(() => null);
    source.getLastKnownFix().then(considerFix, () => undefined);

    function considerFix(fix: PositionFix | null) {
      if (fix && isBetter(fix, bestFix)) bestFix = fix;
      if (bestFix && isAcceptable(bestFix)) queueMicrotask(finish);
    }

    let isFinished = false;
    function finish() {
      if (isFinished) return;
      isFinished = true;
      clearTimeout(timer);
      void subscription.then((stopWatching) => stopWatching?.());
      resolve(bestFix);
    }
  });
}

/** Returns the position for Start or Finish. A poor or missing fix is flagged and never an error. */
export async function acquirePosition(
  source: PositionSource,
  signal?: AbortSignal,
): Promise<VisitPosition> {
  const fix = await waitForFix(source, signal);
  if (!fix) return { fix, flags: ['no_position'] };
  const flags: DeviceFlag[] = [];
  if (!isAcceptable(fix)) flags.push('low_accuracy');
  if (fix.isMocked) flags.push('mocked_location');
  return { fix, flags };
}
