import { buildFix, FakePositionSource } from '@shelfroute/dev/fakes/FakePositionSource';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { PositionFix } from '../types/position';
import { acquirePosition, FIX_TIMEOUT_MS, MAX_FIX_AGE_MS } from './position';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function acquireUntilTimeout(lastKnownFix: PositionFix | null, ...newFixes: PositionFix[]) {
  const source = new FakePositionSource(() => lastKnownFix);
  const position = acquirePosition(source);
  await vi.advanceTimersByTimeAsync(0);
  newFixes.forEach((fix) => source.emitFix(fix));
  await vi.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
  return position;
}

test('uses a recent fix accurate to 100 m without waiting', async () => {
  const fix = buildFix({ accuracyM: 100, timestamp: Date.now() - MAX_FIX_AGE_MS });

  expect(await acquirePosition(new FakePositionSource(() => fix))).toEqual({ fix, flags: [] });
});

test.each([
  ['older than 2 minutes', { timestamp: 0 }],
  ['worse than 100 m', { accuracyM: 101 }],
  ['of unknown accuracy', { accuracyM: null }],
])('replaces a fix %s with a good one that arrives in time', async (_, overrides) => {
  const fix = buildFix();

  expect(await acquireUntilTimeout(buildFix(overrides), fix)).toEqual({ fix, flags: [] });
});

test('flags the most accurate of several poor fixes after 30 s', async () => {
  const fix = buildFix({ accuracyM: 150 });

  const position = await acquireUntilTimeout(null, fix, buildFix({ accuracyM: 900 }));

  expect(position).toEqual({ fix, flags: ['low_accuracy'] });
});

test('field case 26: proceeds with the last known position, flagged, when no fix arrives', async () => {
  const fix = buildFix({ timestamp: 0 });

  expect(await acquireUntilTimeout(fix)).toEqual({ fix, flags: ['low_accuracy'] });
});

test('field case 26: proceeds with no position, flagged, when there is none at all', async () => {
  expect(await acquireUntilTimeout(null)).toEqual({ fix: null, flags: ['no_position'] });
});

test('treats a revoked permission as having no position', async () => {
  const reject = () => Promise.reject(new Error('permission denied'));
  const position = acquirePosition({ getLastKnownFix: reject, watchFixes: reject });

  await vi.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  expect((await position).flags).toEqual(['no_position']);
});

test('flags a mocked position', async () => {
  const position = await acquireUntilTimeout(buildFix({ isMocked: true }));

  expect(position.flags).toEqual(['mocked_location']);
});

test('stops watching once it has a position', async () => {
  const source = new FakePositionSource();

  await acquirePosition(source);
  await vi.advanceTimersByTimeAsync(0);

  expect(source.watchers.size).toBe(0);
});
