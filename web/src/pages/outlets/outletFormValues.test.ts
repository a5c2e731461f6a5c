import { saveOutletContract } from '@shelfroute/core/callables/outlets';
import { buildOutlet } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { toOutletFormValues, toSaveOutletRequest } from './outletFormValues';

const OUTLET = buildOutlet();
const VALUES = toOutletFormValues(OUTLET, 'South');

test('sends an unedited outlet unchanged', () => {
  expect(OUTLET).toMatchObject(toSaveOutletRequest(VALUES));
});

test('reads a coordinate with a decimal comma', () => {
  expect(toSaveOutletRequest({ ...VALUES, lat: '52,5' }).lat).toBe(52.5);
});

test('sends no position when both coordinates are empty', () => {
  expect(toSaveOutletRequest({ ...VALUES, lat: '', lon: ' ' })).toMatchObject({
    lat: null,
    lon: null,
  });
});

test('refuses a latitude without a longitude', () => {
  const result = saveOutletContract.request.safeParse(toSaveOutletRequest({ ...VALUES, lon: '' }));

  expect(result.error.issues).toMatchObject([{ path: ['lon'] }]);
});
