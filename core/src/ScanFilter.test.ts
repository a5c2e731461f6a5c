import { expect, test } from 'vitest';

import { RESCAN_DELAY_MS, ScanFilter } from './ScanFilter';

function createFilterAfterScan(barcode: string) {
  const filter = new ScanFilter();
  filter.acceptDetection(barcode, 0, false);
  return filter;
}

test('accepts the first detection of a barcode', () => {
  expect(new ScanFilter().acceptDetection('111', 0, false)).toBe(true);
});

test('ignores a barcode that stays in view', () => {
  const filter = createFilterAfterScan('111');
  filter.acceptDetection('111', RESCAN_DELAY_MS - 1, false);

  expect(filter.acceptDetection('111', RESCAN_DELAY_MS + 1, false)).toBe(false);
});

test('accepts a barcode again after it has been out of view', () => {
  expect(createFilterAfterScan('111').acceptDetection('111', RESCAN_DELAY_MS, false)).toBe(true);
});

test('accepts another barcode immediately', () => {
  expect(createFilterAfterScan('111').acceptDetection('222', 1, false)).toBe(true);
});

test('ignores every barcode while paused', () => {
  expect(new ScanFilter().acceptDetection('111', 0, true)).toBe(false);
});

test('ignores the last barcode when it is in view as the pause ends', () => {
  const filter = createFilterAfterScan('111');
  filter.acceptDetection('111', 5000, true);

  expect(filter.acceptDetection('111', 5100, false)).toBe(false);
});

test('accepts a barcode that came into view during the pause', () => {
  const filter = createFilterAfterScan('111');
  filter.acceptDetection('222', 5000, true);

  expect(filter.acceptDetection('222', 5100, false)).toBe(true);
});
