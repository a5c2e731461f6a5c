import '@shelfroute/dev/testing/functionHarness';

import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { consumeRateLimit } from './rateLimit';

const LIMIT = { name: 'test', maxCount: 2, windowMs: 60_000 };

let key;

beforeEach(async () => {
  vi.setSystemTime(Date.now());
  key = randomUUID();
  await consumeRateLimit(LIMIT, key);
  await consumeRateLimit(LIMIT, key);
});

afterEach(() => vi.useRealTimers());

test('refuses a request beyond the limit and states the remaining time', async () => {
  await expect(consumeRateLimit(LIMIT, key)).rejects.toMatchObject({
    code: 'rate_limited',
    parameters: { retry_after_s: 60 },
  });
});

test('accepts a request once the window has ended', async () => {
  vi.setSystemTime(Date.now() + LIMIT.windowMs);

  await expect(consumeRateLimit(LIMIT, key)).resolves.toBeUndefined();
});
