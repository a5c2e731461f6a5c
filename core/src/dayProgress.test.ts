import { buildTask, OUTLET_POSITION } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { getOutletDistanceM, getRemainingDistanceM } from './dayProgress';
import { offsetCoordinates } from './geo';

function buildTaskToTheNorth(northM, overrides = {}) {
  const { lat, lon } = offsetCoordinates(OUTLET_POSITION, northM, 0);
  return buildTask({ outlet_lat: lat, outlet_lon: lon, ...overrides });
}

test('the remaining distance follows the tasks in order', () => {
  const tasks = [buildTaskToTheNorth(500), buildTaskToTheNorth(200)];

  expect(getRemainingDistanceM(OUTLET_POSITION, tasks)).toBeCloseTo(800);
});

test('the remaining distance skips a finished task', () => {
  const tasks = [buildTaskToTheNorth(500, { status: 'submitted' }), buildTaskToTheNorth(200)];

  expect(getRemainingDistanceM(OUTLET_POSITION, tasks)).toBeCloseTo(200);
});

test('an outlet without coordinates has no distance', () => {
  expect(getOutletDistanceM(OUTLET_POSITION, { outlet_lat: null, outlet_lon: null })).toBeNull();
});
