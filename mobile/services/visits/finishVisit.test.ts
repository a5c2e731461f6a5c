import { HOUR_MS } from '@shelfroute/core/days';
import { buildFix, FakePositionSource } from '@shelfroute/dev/fakes/FakePositionSource';
import { buildProduct, buildQuestion } from '@shelfroute/dev/testing/builders';
import { createOfflinePhone, readVisit } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, onTestFinished, test, vi } from 'vitest';

import { countUnsentItems } from '../../database/syncItems';
import { finishAsNotPossible, finishVisit } from './finishVisit';
import { editVisit, setAnswer, setOrderQuantity } from './visitEdits';
import { addMedia } from './visitMedia';

/** BEGIN, the visit, its sync item, the media's sync items, the unused media, COMMIT. */
const FINISH_WRITE_COUNT = 6;
const WRITE_INDEXES = Array.from({ length: FINISH_WRITE_COUNT }, (_, index) => index);

async function openVisitWithPhotos() {
  const phone = await createOfflinePhone();
  const visitId = await phone.startTask({ steps: ['media'] });
  await addMedia(phone.context, visitId, await phone.hardware.capturePhoto());
  await addMedia(phone.context, visitId, await phone.hardware.capturePhoto());
  return { ...phone, visitId };
}

/** Returns once Finish is waiting for a position. */
async function finishWithoutFix() {
  const phone = await openVisitWithPhotos();
  const location = new FakePositionSource(() => null);
  const finish = finishVisit({ ...phone.context, location }, phone.visitId);
  await expect.poll(() => location.watchers.size).toBe(1);
  return { ...phone, location, finish };
}

test('field case 2: Finish is blocked after a kill with 1 of 3 required answers', async () => {
  const { context, startTask, restart } = await createOfflinePhone();
  const visitId = await startTask(
    {},
    ['a', 'b', 'c'].map((id) => buildQuestion({ id })),
  );
  await editVisit(context, visitId, setAnswer('a', true));

  const finish = finishVisit(await restart(), visitId);

  await expect(finish).rejects.toMatchObject({ code: 'visit_incomplete' });
});

test('field case 6: the cases below cover every write of Finish', async () => {
  const { context, hardware, visitId } = await openVisitWithPhotos();
  const initialWriteCount = hardware.sqlDriver.writeCount;

  await finishVisit(context, visitId);

  expect(hardware.sqlDriver.writeCount - initialWriteCount).toBe(FINISH_WRITE_COUNT);
});

test.each(WRITE_INDEXES.flatMap((index) => [[index, 'error'] as const, [index, 'crash'] as const]))(
  'field case 6: the draft stays intact when write %i of Finish ends in %s',
  async (writeIndex, faultType) => {
    const { context, hardware, visitId, restart } = await openVisitWithPhotos();
    const draft = await readVisit(context, visitId);
    hardware.sqlDriver.failAfterWrites(writeIndex, faultType);

    await expect(finishVisit(context, visitId)).rejects.toThrow();

    const nextContext = await restart();
    expect(await readVisit(nextContext, visitId)).toEqual(draft);
    expect(await nextContext.database.read(countUnsentItems)).toBe(1);
  },
);

test('field case 22: Finish tapped twice finishes once', async () => {
  const { context, visitId } = await openVisitWithPhotos();

  await Promise.all([finishVisit(context, visitId), finishVisit(context, visitId)]);

  expect((await readVisit(context, visitId)).visit.revision).toBe(2);
});

test.each(['2,5', '2.5'])('field case 14: %s is submitted as 2.5 after reopening', async (text) => {
  const { context, startTask, restart } = await createOfflinePhone();
  const visitId = await startTask({}, [buildQuestion({ id: 'facings', type: 'number' })]);
  await editVisit(context, visitId, setAnswer('facings', text));
  const nextContext = await restart();

  await finishVisit(nextContext, visitId);

  expect((await readVisit(nextContext, visitId)).visit.answers).toEqual({ facings: 2.5 });
});

test('does not queue the photo of a question that became hidden', async () => {
  const { context, database, hardware, startTask } = await createOfflinePhone();
  const visitId = await startTask({}, [
    buildQuestion({ id: 'has_display' }),
    buildQuestion({
      id: 'photo',
      type: 'photo',
      condition: { question_id: 'has_display', value: true },
    }),
  ]);
  await addMedia(context, visitId, await hardware.capturePhoto(), 'photo');
  await editVisit(context, visitId, setAnswer('has_display', false));

  await finishVisit(context, visitId);

  expect(await database.read(countUnsentItems)).toBe(1);
});

test('a quantity of 0 completes the order step but orders nothing', async () => {
  const { context, startTask } = await createOfflinePhone();
  const visitId = await startTask({ steps: ['order'] });
  await editVisit(context, visitId, setOrderQuantity(buildProduct(), 0));

  await finishVisit(context, visitId);

  expect((await readVisit(context, visitId)).visit.order_lines).toEqual([]);
});

test('a reason and a photo replace the required steps', async () => {
  const { context, hardware, startTask } = await createOfflinePhone();
  const visitId = await startTask({ steps: ['stock', 'order'] });
  const photo = await addMedia(context, visitId, await hardware.capturePhoto());

  await finishAsNotPossible(context, visitId, { reason: 'closed', comment: '' });

  expect((await readVisit(context, visitId)).visit).toMatchObject({
    outcome: 'not_possible',
    not_possible_reason: 'closed',
    media_ids: [photo.id],
  });
});

test('a visit that is not possible needs a photo', async () => {
  const { context, startTask } = await createOfflinePhone();
  const visitId = await startTask();

  const finish = finishAsNotPossible(context, visitId, { reason: 'closed', comment: '' });

  await expect(finish).rejects.toMatchObject({ code: 'visit_incomplete' });
});

test('the wait for a fix does not lengthen the visit', async () => {
  const { context, visitId, location, finish } = await finishWithoutFix();
  const waitStart = Date.now();
  onTestFinished(() => void vi.useRealTimers());

  vi.setSystemTime(waitStart + HOUR_MS);
  location.emitFix(buildFix());
  await finish;

  expect((await readVisit(context, visitId)).visit.finished_at).toBeLessThanOrEqual(waitStart);
});

test('leaving the app during the wait for a fix queues the visit at once', async () => {
  const { database, hardware, finish } = await finishWithoutFix();

  hardware.deviceEvents.enterBackground();
  await finish;

  expect(await database.read(countUnsentItems)).toBe(3);
});
