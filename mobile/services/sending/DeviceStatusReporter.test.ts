import { callFunction } from '@shelfroute/client/callFunction';
import { createOfflinePhone } from '@shelfroute/dev/testing/phone/offlinePhone';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { DeviceStatusReporter } from './DeviceStatusReporter';

vi.mock('@shelfroute/client/callFunction');

beforeEach(() => {
  vi.mocked(callFunction).mockReset();
  vi.useFakeTimers();
});
afterEach(() => vi.useRealTimers());

function listReports() {
  return vi.mocked(callFunction).mock.calls.map(([, , request]) => request);
}

async function reportTwoVisits() {
  const phone = await createOfflinePhone();
  new DeviceStatusReporter(phone.context);
  await phone.startTask({ id: 'first' });
  await phone.startTask({ id: 'second' });
  await vi.advanceTimersByTimeAsync(5000);
  return phone;
}

test('reports a burst of changes once', async () => {
  await reportTwoVisits();

  expect(listReports()).toEqual([{ device_id: 'device-1', unsent_count: 2 }]);
});

test('reports at most once a minute', async () => {
  const { startTask } = await reportTwoVisits();

  await startTask({ id: 'third' });
  await vi.advanceTimersByTimeAsync(59_000);
  expect(listReports()).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(1000);

  expect(listReports().at(-1)).toMatchObject({ unsent_count: 3 });
});

test('does not repeat an unchanged count within 15 minutes', async () => {
  const { database } = await reportTwoVisits();

  await database.write(['queue'], async () => {});
  await vi.advanceTimersByTimeAsync(120_000);

  expect(listReports()).toHaveLength(1);
});
