import { DAY_MS } from '@shelfroute/core/days';
import { createOfflinePhone, readVisit } from '@shelfroute/dev/testing/phone/offlinePhone';
import { afterEach, expect, test, vi } from 'vitest';

import { countUnsentItems, markSent } from '../../database/syncItems';
import { getLocalPath } from '../mediaFiles';
import { finishVisit } from '../visits/finishVisit';
import { addMedia } from '../visits/visitMedia';
import { deleteExpiredData } from './cleanUp';

afterEach(() => vi.useRealTimers());

async function cleanUpAfterDays(dayCount: number, { isSent }: { isSent: boolean }) {
  const { context, database, hardware, startTask } = await createOfflinePhone();
  const visitId = await startTask();
  const photo = await addMedia(context, visitId, await hardware.capturePhoto());
  await finishVisit(context, visitId);
  if (isSent) await database.write([], (sql) => markSent(sql, photo.id));
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + dayCount * DAY_MS });
  await deleteExpiredData(context);
  return { context, visitId, photoUri: await hardware.fileStore.getUri(getLocalPath(photo)) };
}

test('keeps an uploaded file for 7 days', async () => {
  expect((await cleanUpAfterDays(6, { isSent: true })).photoUri).not.toBeNull();
});

test('deletes an uploaded file after 7 days', async () => {
  expect((await cleanUpAfterDays(8, { isSent: true })).photoUri).toBeNull();
});

test('never deletes an unsent file', async () => {
  expect((await cleanUpAfterDays(400, { isSent: false })).photoUri).not.toBeNull();
});

test('never deletes an unsent visit or its media item', async () => {
  const { context, visitId } = await cleanUpAfterDays(400, { isSent: false });

  expect((await readVisit(context, visitId)).media).toHaveLength(1);
});

test('never deletes an unsent item from the queue', async () => {
  const { context } = await cleanUpAfterDays(400, { isSent: false });

  expect(await context.database.read(countUnsentItems)).toBe(2);
});
