import { expect, test } from 'vitest';

import {
  type CensusForm,
  EMPTY_CENSUS_FORM,
  getCensusAddress,
  hasCensusInput,
  listMissingFields,
  toOutletDetails,
} from './censusForm';

const position = { lat: 52.520008, lon: 13.404954 };
const COMPLETE_FORM: CensusForm = {
  ...EMPTY_CENSUS_FORM,
  name: 'Park Kiosk',
  type: 'kiosk',
  position,
  facadePhoto: { id: 'photo-1' },
};

test('prefills the address with the coordinates', () => {
  expect(getCensusAddress(COMPLETE_FORM)).toBe('52.52001, 13.40495');
});

test('keeps an address that the worker cleared empty', () => {
  expect(getCensusAddress({ ...COMPLETE_FORM, address: '' })).toBe('');
});

test('does not count the position as input', () => {
  expect(hasCensusInput({ ...EMPTY_CENSUS_FORM, position })).toBe(false);
});

test.each([
  [{ facadePhoto: null }, 'facadePhoto'],
  [{ name: ' ' }, 'name'],
  [{ type: null }, 'type'],
  [{ position: null }, 'address'],
])('with %o, reports %s as missing', (overrides, expectedField) => {
  expect(listMissingFields({ ...COMPLETE_FORM, ...overrides })).toEqual([expectedField]);
});

test('accepts a typed address in place of a position', () => {
  const details = toOutletDetails({ ...COMPLETE_FORM, position: null, address: '3 Park Road' });

  expect(details).toMatchObject({ address: '3 Park Road', lat: null, lon: null });
});
