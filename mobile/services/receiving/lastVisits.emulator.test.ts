import { randomUUID } from 'node:crypto';

import { buildDeviceVisit, buildOutlet } from '@shelfroute/dev/testing/builders';
import { callAs, saveRecords } from '@shelfroute/dev/testing/functionHarness';
import {
  createWorkday,
  expectPolled,
  processVisit,
  withUpdateTime,
} from '@shelfroute/dev/testing/phone/workday';
import { deliverVisit } from '@shelfroute/dev/testing/visitScenario';
import { runOrganisationJobIfDue } from '@shelfroute/functions/nightly/runNightlyJob';
import { saveOutlet } from '@shelfroute/functions/outlets/saveOutlet';
import { requireRecord } from '@shelfroute/functions/shared/collections';
import { beforeEach, expect, test } from 'vitest';

import { getOutlet } from '../../database/outlets';
import { setSetting } from '../../database/settings';
import { getVisit } from '../../database/visits';

let workday;

beforeEach(async () => {
  workday = await createWorkday();
});

const readOutlet = (id = workday.outlet.id) => workday.phone.read((sql) => getOutlet(sql, id));

function deliverColleagueVisit() {
  const { org_id, colleague, outlet } = workday;
  const id = randomUUID();
  return deliverVisit(
    buildDeviceVisit({ id, task_id: id, org_id, owner_id: colleague.id, outlet_id: outlet.id }),
  );
}

test("a colleague's visit does not make the phone read its outlet", async () => {
  const laterOutlet = buildOutlet({ id: randomUUID() });
  await deliverColleagueVisit();

  await callAs(workday.manager, saveOutlet, laterOutlet);

  await expectPolled(() => readOutlet(laterOutlet.id)).not.toBeNull();
  expect(await readOutlet()).toMatchObject({ last_visit_at: null });
});

test("the nightly job delivers the date of a colleague's visit", async () => {
  const visit = await deliverColleagueVisit();

  await runOrganisationJobIfDue(workday.organisation);

  await expectPolled(readOutlet).toMatchObject({ last_visit_at: visit.started_at });
});

test("the date of the worker's own visit stays once the server has processed it", async () => {
  const { phone, assignTask, completeVisit } = workday;
  const visitId = await completeVisit(await assignTask());
  await expectPolled(() => phone.getBadgeCount()).toBe(0);

  await processVisit(visitId);

  await expectPolled(() => phone.read((sql) => getVisit(sql, visitId))).toMatchObject({
    review: { status: 'submitted' },
  });
  const { started_at } = await requireRecord('visits', visitId);
  expect(await readOutlet()).toMatchObject({ last_visit_at: started_at });
});

test('a phone without a cursor for last visits reloads its outlets', async () => {
  const { phone, outlet } = workday;
  await phone.context.database.write([], (sql) => setSetting(sql, 'last_visits_cursor', null));

  await phone.restart(() => saveRecords('outlets', withUpdateTime({ ...outlet, name: 'Deli' })));

  await expectPolled(readOutlet).toMatchObject({ name: 'Deli' });
});
