import { HOUR_MS } from '@shelfroute/core/days';
import { buildFix, FakePositionSource } from '@shelfroute/dev/fakes/FakePositionSource';
import { OUTLET_POSITION } from '@shelfroute/dev/testing/builders';
import { createOfflinePhone } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import { addMedia } from './visitMedia';

async function addPhotoWithFix({ ageMs }: { ageMs: number }) {
  const { context, hardware, startTask } = await createOfflinePhone();
  const visitId = await startTask();
  const location = new FakePositionSource(() => buildFix({ timestamp: Date.now() - ageMs }));
  return addMedia({ ...context, location }, visitId, await hardware.capturePhoto());
}

test('a photo takes the position of a fix from its visit', async () => {
  expect(await addPhotoWithFix({ ageMs: 0 })).toMatchObject(OUTLET_POSITION);
});

test('a photo has no position when the last fix predates its visit', async () => {
  expect(await addPhotoWithFix({ ageMs: HOUR_MS })).toMatchObject({ lat: null, lon: null });
});
