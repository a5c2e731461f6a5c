import { expect, test } from 'vitest';

import { getDistanceM, offsetCoordinates, toCoordinates } from './geo';

test('measures London to Paris as 344 km', () => {
  expect(
    getDistanceM({ lat: 51.5074, lon: -0.1278 }, { lat: 48.8566, lon: 2.3522 }) / 1000,
  ).toBeCloseTo(344, 0);
});

test('measures across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(222, 0);
});

test('offsets coordinates by metres', () => {
  const origin = { lat: 55.75, lon: 37.62 };

  expect(getDistanceM(origin, offsetCoordinates(origin, 300, 400))).toBeCloseTo(500, 0);
});

test('treats zero as a coordinate', () => {
  expect(toCoordinates(0, 0)).toEqual({ lat: 0, lon: 0 });
});
