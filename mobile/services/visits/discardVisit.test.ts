import { callFunction } from '@shelfroute/client/callFunction';
import { AppError } from '@shelfroute/core/errors';
import { createOfflinePhone, readVisit } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test, vi } from 'vitest';

import { markSent } from '../../database/syncItems';
import { getLocalPath } from '../mediaFiles';
import { getUnsentWork, isWorkSent } from '../session/userData';
import { listTasks } from '../tasks';
import { discardVisit } from './discardVisit';
import { finishVisit } from './finishVisit';
import { startVisit } from './startVisit';
import { addMedia } from './visitMedia';

vi.mock('@shelfroute/client/callFunction');
vi.mocked(callFunction).mockRejectedValue(new AppError('unreachable', 'the phone is offline'));

async function openVisitWithPhoto() {
  const phone = await createOfflinePhone();
  const visitId = await phone.startTask({ steps: ['media'] });
  const photo = await addMedia(phone.context, visitId, await phone.hardware.capturePhoto());
  return { ...phone, visitId, photo };
}

test('makes the task planned again', async () => {
  const { context, database, visitId } = await openVisitWithPhoto();

  await discardVisit(context, visitId);

  expect(await database.read(listTasks)).toMatchObject([{ status: 'planned', visit_id: null }]);
});

test('leaves no unsent work', async () => {
  const { context, database, visitId } = await openVisitWithPhoto();

  await discardVisit(context, visitId);

  expect(isWorkSent(await database.read(getUnsentWork))).toBe(true);
});

test('deletes the captured files', async () => {
  const { context, visitId, photo } = await openVisitWithPhoto();

  await discardVisit(context, visitId);

  expect(await context.fileStore.getUri(getLocalPath(photo))).toBeNull();
});

test('deletes the task of an unplanned visit', async () => {
  const { context, database } = await createOfflinePhone();
  const request = { outletId: 'outlet-1', steps: ['media'], templateId: null };
  const visitId = await startVisit(context, request);

  await discardVisit(context, visitId);

  expect(await database.read(listTasks)).toEqual([]);
});

test('keeps a visit whose start is sent while the server is unreachable', async () => {
  const { context, database, visitId, photo } = await openVisitWithPhoto();
  await database.write([], (sql) => markSent(sql, visitId));

  await expect(discardVisit(context, visitId)).rejects.toMatchObject({ code: 'unreachable' });

  expect((await readVisit(context, visitId)).media).toEqual([photo]);
});

test('refuses a finished visit', async () => {
  const { context, visitId } = await openVisitWithPhoto();
  await finishVisit(context, visitId);

  await expect(discardVisit(context, visitId)).rejects.toMatchObject({ code: 'visit_finished' });
});
