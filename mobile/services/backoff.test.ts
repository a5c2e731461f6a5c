import { expect, test } from 'vitest';

import { getRetryDelayMs } from './backoff';

test('waits 5 s, 30 s, 2 min and then 10 min each time', () => {
  expect([1, 2, 3, 4, 50].map(getRetryDelayMs)).toEqual([5000, 30_000, 120_000, 600_000, 600_000]);
});
