import { createHash } from 'node:crypto';

import { expect, test } from 'vitest';

import { AppLock, LOCK_DELAY_MS, MAX_PIN_ATTEMPT_COUNT, shouldLock } from './AppLock';

const PIN = '2580';
const WRONG_PIN = '1111';

const computeDigest = async (text) => createHash('sha256').update(text).digest('base64');

async function createLock() {
  const items = new Map();
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
  const lock = new AppLock(storage, computeDigest, 'worker-1');
  await lock.setPin(PIN);
  return { lock, storage, items };
}

async function enterWrongPins(lock, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await lock.verifyPin(WRONG_PIN);
}

test('accepts the correct PIN', async () => {
  const { lock } = await createLock();

  expect(await lock.verifyPin(PIN)).toBe('correct');
});

test('rejects a wrong PIN', async () => {
  const { lock } = await createLock();

  expect(await lock.verifyPin(WRONG_PIN)).toBe('wrong');
});

test('does not store the PIN itself', async () => {
  const { items } = await createLock();

  expect([...items.values()].join()).not.toContain(PIN);
});

test('accepts the correct PIN on the last attempt', async () => {
  const { lock } = await createLock();
  await enterWrongPins(lock, MAX_PIN_ATTEMPT_COUNT - 1);

  expect(await lock.verifyPin(PIN)).toBe('correct');
});

test('is exhausted by a wrong PIN on the last attempt', async () => {
  const { lock } = await createLock();
  await enterWrongPins(lock, MAX_PIN_ATTEMPT_COUNT - 1);

  expect(await lock.verifyPin(WRONG_PIN)).toBe('exhausted');
});

test('rejects the correct PIN once the attempts are exhausted', async () => {
  const { lock } = await createLock();
  await enterWrongPins(lock, MAX_PIN_ATTEMPT_COUNT);

  expect(await lock.verifyPin(PIN)).toBe('exhausted');
});

test('restores all attempts after the correct PIN', async () => {
  const { lock } = await createLock();
  await enterWrongPins(lock, 2);

  await lock.verifyPin(PIN);

  expect(await lock.getSettings()).toMatchObject({ remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT });
});

test('keeps the attempt count across a restart', async () => {
  const { lock, storage } = await createLock();
  await enterWrongPins(lock, 2);

  const settings = await new AppLock(storage, computeDigest, 'worker-1').getSettings();

  expect(settings.remainingAttemptCount).toBe(MAX_PIN_ATTEMPT_COUNT - 2);
});

test('does not apply to another user of the phone', async () => {
  const { storage } = await createLock();

  expect(await new AppLock(storage, computeDigest, 'worker-2').getSettings()).toBeNull();
});

test('keeps biometric unlock when the PIN changes', async () => {
  const { lock } = await createLock();
  await lock.setUsesBiometrics(true);

  await lock.setPin('9999');

  expect(await lock.getSettings()).toMatchObject({ usesBiometrics: true });
});

test.each([
  { elapsedMs: LOCK_DELAY_MS - 1, expected: false },
  { elapsedMs: LOCK_DELAY_MS, expected: true },
  { elapsedMs: -1, expected: true },
])('locking after $elapsedMs ms in the background is $expected', ({ elapsedMs, expected }) => {
  expect(shouldLock(1_000_000, 1_000_000 + elapsedMs)).toBe(expected);
});
