import { expect, test } from 'vitest';

import { getPhotoSize } from './photoSize';

test('limits the width of a landscape photo to 1600 px', () => {
  expect(getPhotoSize({ width: 4032, height: 3024 })).toEqual({ width: 1600, height: 1200 });
});

test('limits the height of a portrait photo to 1600 px', () => {
  expect(getPhotoSize({ width: 2268, height: 4032 })).toEqual({ width: 900, height: 1600 });
});

test('does not enlarge a small photo', () => {
  expect(getPhotoSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
});
