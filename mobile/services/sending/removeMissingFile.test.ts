import { createOfflinePhone, readVisit } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import { countUnsentItems } from '../../database/syncItems';
import { deleteLocalFiles } from '../mediaFiles';
import { finishVisit } from '../visits/finishVisit';
import { addMedia } from '../visits/visitMedia';
import { removeMissingFile } from './removeMissingFile';

async function queueVisitWithPhoto() {
  const { context, hardware, startTask } = await createOfflinePhone();
  const visitId = await startTask();
  const photo = await addMedia(context, visitId, await hardware.capturePhoto());
  await finishVisit(context, visitId);
  return { context, visitId, photo };
}

test('removes the item of a missing file from the queue', async () => {
  const { context, photo } = await queueVisitWithPhoto();
  await deleteLocalFiles(context, [photo]);

  await removeMissingFile(context, photo.id);

  expect(await context.database.read(countUnsentItems)).toBe(1);
});

test('keeps the item of a file that exists', async () => {
  const { context, photo } = await queueVisitWithPhoto();

  await removeMissingFile(context, photo.id);

  expect(await context.database.read(countUnsentItems)).toBe(2);
});

test('leaves the finished visit unchanged', async () => {
  const { context, visitId, photo } = await queueVisitWithPhoto();
  const { visit } = await readVisit(context, visitId);
  await deleteLocalFiles(context, [photo]);

  await removeMissingFile(context, photo.id);

  expect((await readVisit(context, visitId)).visit).toEqual(visit);
});
