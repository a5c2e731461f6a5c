import { buildDeviceVisit } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import {
  getDistanceToOutletM,
  getFlagFields,
  listEvidenceFlags,
  listMediaIds,
} from './reviewFlags';

test.each([
  [300, []],
  [301, ['far_from_outlet']],
  [null, []],
])('a distance of %s m gives the flags %j', (distanceM, expectedFlags) => {
  expect(listEvidenceFlags(buildDeviceVisit(), distanceM, Date.now())).toEqual(expectedFlags);
});

test("keeps the phone's own flags", () => {
  const visit = buildDeviceVisit({ device_flags: ['mocked_location'] });

  expect(listEvidenceFlags(visit, 0, Date.now())).toEqual(['mocked_location']);
});

test('flags a missing start position that the phone did not report', () => {
  const visit = buildDeviceVisit({ start_lat: null, start_lon: null });

  expect(listEvidenceFlags(visit, null, Date.now())).toEqual(['no_position']);
});

test('has no distance to an outlet without coordinates', () => {
  expect(getDistanceToOutletM(buildDeviceVisit(), { lat: null, lon: null })).toBeNull();
});

test('keeps other flags when the last file arrives', () => {
  const visit = { media_ids: ['a'], review_flags: ['low_accuracy', 'media_pending'] };

  expect(getFlagFields(visit, 1)).toEqual({
    received_media_count: 1,
    review_flags: ['low_accuracy'],
    is_flagged: true,
  });
});

test('drops repeated and malformed media ids', () => {
  expect(listMediaIds({ media_ids: ['a', 'a', 'b/c', 7] })).toEqual(['a']);
});
