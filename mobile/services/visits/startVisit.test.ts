import {
  buildOutlet,
  buildQuestion,
  buildTask,
  buildTemplate,
} from '@shelfroute/dev/testing/builders';
import { createOfflinePhone, readVisit } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import { saveOutlets } from '../../database/outlets';
import { countUnsentItems } from '../../database/syncItems';
import { saveTasks } from '../../database/tasks';
import { saveTemplates } from '../../database/templates';
import { updateVisit } from '../../database/visits';
import { getLocalPath } from '../mediaFiles';
import { finishVisit } from './finishVisit';
import { startVisit } from './startVisit';
import { editVisit, setAnswer } from './visitEdits';
import { addMedia, deleteMedia } from './visitMedia';

const QUESTIONS = [buildQuestion({ id: 'note', type: 'text' })];

/** Finishes a visit with an answer and a photo, has it returned, and reopens the task. */
async function reopenReturnedTask() {
  const phone = await createOfflinePhone();
  const { context, hardware, startTask } = phone;
  const firstId = await startTask({}, QUESTIONS);
  await editVisit(context, firstId, setAnswer('note', 'First attempt'));
  const photo = await addMedia(context, firstId, await hardware.capturePhoto());
  await finishVisit(context, firstId);
  const visitId = await startTask({ status: 'returned', current_visit_id: firstId }, QUESTIONS);
  return { ...phone, firstId, visitId, photo };
}

test('field case 22: Start tapped twice starts one visit', async () => {
  const { context, database } = await createOfflinePhone();
  await database.write([], (sql) => saveTasks(sql, [buildTask()]));
  const start = () => startVisit(context, { taskId: 'task-1' });

  const [firstId, secondId] = await Promise.all([start(), start()]);

  expect(secondId).toBe(firstId);
});

test('refuses a task that is already submitted', async () => {
  const { startTask } = await createOfflinePhone();

  const start = startTask({ status: 'submitted' });

  await expect(start).rejects.toMatchObject({ code: 'task_not_startable' });
});

test('refuses a questionnaire whose template is not on the phone', async () => {
  const { startTask } = await createOfflinePhone();

  const start = startTask({ template_version: 2 }, QUESTIONS);

  await expect(start).rejects.toMatchObject({ code: 'template_missing' });
});

test('reopening a returned task starts a new visit prefilled from the last one', async () => {
  const { context, firstId, visitId, photo } = await reopenReturnedTask();

  expect((await readVisit(context, visitId)).visit).toMatchObject({
    previous_visit_id: firstId,
    answers: { note: 'First attempt' },
    media_ids: [photo.id],
  });
});

test('a returned task that another phone reopened is prefilled too', async () => {
  const { context, database, startTask } = await createOfflinePhone();
  const { visit } = await readVisit(context, await startTask({}, QUESTIONS));
  const answers = { note: 'First attempt' };
  const review = { status: 'returned', comment: 'Blurry', flags: [] };
  await database.write([], (sql) =>
    updateVisit(sql, { ...visit, answers, finished_at: 1, review }),
  );

  const visitId = await startTask({ status: 'in_progress', current_visit_id: 'other' }, QUESTIONS);

  expect((await readVisit(context, visitId)).visit.answers).toEqual(answers);
});

test('a reused photo is not queued again', async () => {
  const { context, database, visitId } = await reopenReturnedTask();
  const initialCount = await database.read(countUnsentItems);

  await finishVisit(context, visitId);

  expect(await database.read(countUnsentItems)).toBe(initialCount);
});

test('deleting a reused photo leaves it in the earlier visit', async () => {
  const { context, firstId, visitId, photo } = await reopenReturnedTask();

  await deleteMedia(context, visitId, photo.id);

  expect((await readVisit(context, firstId)).media).toEqual([photo]);
  expect(await context.fileStore.getUri(getLocalPath(photo))).not.toBeNull();
});

test('an unplanned visit names itself as its task and uses the latest template', async () => {
  const { context, database } = await createOfflinePhone();
  const templates = [buildTemplate({ is_latest: false }), buildTemplate({ version: 2 })];
  await database.write([], (sql) => saveTemplates(sql, templates));

  const visitId = await startVisit(context, {
    outletId: 'outlet-1',
    steps: ['questionnaire'],
    templateId: 'template-1',
  });

  const { visit } = await readVisit(context, visitId);
  expect(visit).toMatchObject({ task_id: visitId, template_version: 2 });
});

test('refuses an unplanned visit to a rejected outlet', async () => {
  const { context, database } = await createOfflinePhone();
  await database.write([], (sql) => saveOutlets(sql, [buildOutlet({ status: 'rejected' })]));

  const start = startVisit(context, { outletId: 'outlet-1', steps: ['media'], templateId: null });

  await expect(start).rejects.toMatchObject({ code: 'outlet_not_visitable' });
});
