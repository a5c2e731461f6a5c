import { serveCallables } from '@shelfroute/dev/testing/phone/callableServer';
import { createWorkday, expectPolled, processVisit } from '@shelfroute/dev/testing/phone/workday';
import { fetchRecord } from '@shelfroute/functions/shared/collections';
import * as visitFunctions from '@shelfroute/functions/visits/discardVisit';
import { test } from 'vitest';

import { getStoredTask } from '../../database/tasks';
import { discardVisit } from './discardVisit';
import { startVisit } from './startVisit';

/** Returns a visit whose task is in progress on the server, and whose acknowledgement was lost. */
async function startUnacknowledgedVisit() {
  const { phone, worker, assignTask } = await createWorkday();
  const task = await assignTask();
  phone.network.defaultFault = 'lost_acknowledgement';
  const visitId = await startVisit(phone.context, { taskId: task.id });
  await expectPolled(() => phone.getSyncItem(visitId)).toMatchObject({ last_error: 'unreachable' });
  await processVisit(visitId);
  await expectPolled(() => phone.read((sql) => getStoredTask(sql, task.id))).toMatchObject({
    task: { status: 'in_progress' },
  });
  return { phone, worker, task, visitId };
}

test('undoes an unacknowledged start on the server', async () => {
  const { phone, worker, task, visitId } = await startUnacknowledgedVisit();
  phone.firebase.functions = await serveCallables(worker, visitFunctions);

  await discardVisit(phone.context, visitId);

  await expectPolled(() => fetchRecord('tasks', task.id)).toMatchObject({ status: 'planned' });
});

test('undoes an unacknowledged start on reconnecting after an offline discard', async () => {
  const { phone, worker, task, visitId } = await startUnacknowledgedVisit();
  await phone.setOnline(false);
  phone.firebase.functions = await serveCallables(worker, {});
  await discardVisit(phone.context, visitId);

  phone.firebase.functions = await serveCallables(worker, visitFunctions);
  await phone.setOnline(true);

  await expectPolled(() => fetchRecord('tasks', task.id)).toMatchObject({ status: 'planned' });
});
