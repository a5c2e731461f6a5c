import { DAY_MS, getDay } from '@shelfroute/core/days';
import { buildTask } from '@shelfroute/dev/testing/builders';
import { createOfflinePhone, readVisit } from '@shelfroute/dev/testing/phone/offlinePhone';
import { expect, test } from 'vitest';

import { updateVisit } from '../database/visits';
import { storeTasks } from './receiving/taskFeed';
import { getTask, listOverdueTasks, listTasksAfterDay, listTasksOfDay } from './tasks';
import { finishVisit } from './visits/finishVisit';
import { startVisit } from './visits/startVisit';
import { addMedia } from './visits/visitMedia';

const NOON = Date.parse('2027-01-11T12:00Z');
const TASKS = [
  buildTask({ id: 'tomorrow', due_from: NOON + DAY_MS }),
  buildTask({ id: 'afternoon', due_from: NOON + 1 }),
  buildTask({ id: 'noon', due_from: NOON }),
  buildTask({ id: 'cancelled', due_from: NOON, status: 'cancelled' }),
  buildTask({ id: 'missed', due_from: NOON - DAY_MS, status: 'missed' }),
  buildTask({ id: 'returned', due_from: NOON - DAY_MS, status: 'returned' }),
];

test('a day lists its tasks by planned time, and earlier ones that are still open', async () => {
  const { context, database } = await createOfflinePhone();
  await storeTasks(context, TASKS);

  const tasks = await database.read((sql) => listTasksOfDay(sql, '2027-01-11', 'UTC'));

  expect(tasks.map(({ id }) => id)).toEqual(['returned', 'noon', 'afternoon']);
});

test('the coming days start after the given day', async () => {
  const { context, database } = await createOfflinePhone();
  await storeTasks(context, TASKS);

  const tasks = await database.read((sql) => listTasksAfterDay(sql, '2027-01-11', 'UTC'));

  expect(tasks.map(({ id }) => id)).toEqual(['tomorrow']);
});

test('the overdue tasks are those of earlier days that were never started', async () => {
  const { context, database } = await createOfflinePhone();
  await storeTasks(context, TASKS);

  const tasks = await database.read((sql) => listOverdueTasks(sql, '2027-01-11', 'UTC'));

  expect(tasks.map(({ id }) => id)).toEqual(['missed']);
});

test.each([
  ['planned', 'submitted'],
  ['in_progress', 'submitted'],
  ['missed', 'submitted'],
  ['returned', 'returned'],
  ['approved', 'approved'],
] as const)('a finished visit with the server status %s shows as %s', async (status, expected) => {
  const { context, database, hardware, startTask } = await createOfflinePhone();
  const visitId = await startTask();
  await addMedia(context, visitId, await hardware.capturePhoto());
  await finishVisit(context, visitId);

  await storeTasks(context, [buildTask({ status, current_visit_id: visitId })]);

  expect(await database.read((sql) => getTask(sql, 'task-1'))).toMatchObject({ status: expected });
});

test.each([
  ['cancelled', [buildTask({ status: 'cancelled' })]],
  ['reassigned', []],
])('field case 10: a task %s during its visit stays on Today', async (change, serverTasks) => {
  const { context, database, startTask } = await createOfflinePhone();
  const visitId = await startTask();

  await storeTasks(context, serverTasks);

  const tasks = await database.read((sql) => listTasksOfDay(sql, getDay(Date.now(), 'UTC'), 'UTC'));
  expect(tasks).toMatchObject([{ change, visit_id: visitId, status: 'in_progress' }]);
});

test('field case 10: the worker is notified of a withdrawn task once', async () => {
  const { context, hardware, startTask } = await createOfflinePhone();
  await startTask();

  await storeTasks(context, []);
  await storeTasks(context, []);

  expect(hardware.notifier.shownTitles).toEqual(['A task was cancelled or reassigned']);
});

test('an unplanned task is not taken for reassigned before the server has created it', async () => {
  const { context, database } = await createOfflinePhone();
  const id = await startVisit(context, {
    outletId: 'outlet-1',
    steps: ['media'],
    templateId: null,
  });

  await storeTasks(context, []);

  expect(await database.read((sql) => getTask(sql, id))).toMatchObject({ change: null });
});

test('a task that was moved to another outlet during its visit is planned again', async () => {
  const { context, database, startTask } = await createOfflinePhone();
  const { visit } = await readVisit(context, await startTask());
  const review = { status: 'submitted', comment: null, flags: ['task_changed'] };
  await database.write([], (sql) => updateVisit(sql, { ...visit, finished_at: NOON, review }));

  await storeTasks(context, [buildTask({ outlet_id: 'outlet-2' })]);

  expect(await database.read((sql) => getTask(sql, 'task-1'))).toMatchObject({ status: 'planned' });
});
