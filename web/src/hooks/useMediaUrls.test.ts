import { expect, test } from 'vitest';

import { getPollInterval } from './useMediaUrls';

test('asks again for a file that has not arrived', () => {
  expect(getPollInterval({})).toBeGreaterThan(0);
});

test('stops asking once the file has arrived', () => {
  expect(getPollInterval({ facade: 'https://storage.example/facade' })).toBe(false);
});
