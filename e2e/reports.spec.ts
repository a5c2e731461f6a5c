import { randomUUID } from 'node:crypto';

import { buildDeviceOrder, buildDeviceStockCount } from '@shelfroute/dev/testing/builders';

import { ReportsPage } from './pages/panel/ReportsPage';
import { saveRecords } from './support/backend';
import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/organisation';
import { signIn } from './support/signIn';

/** Submits a visit with an answer, a product out of stock, an order of 182.00 and a photo. */
async function submitVisit(organisation: TestOrganisation) {
  const { template_id } = await organisation.addTemplate();
  const task = await organisation.addTask({
    template_id,
    template_version: 1,
    steps: ['questionnaire', 'media', 'stock', 'order'],
  });
  const [id, photoId] = [randomUUID(), randomUUID()];
  const fields = { id, org_id: task.org_id, owner_id: task.assignee_id, outlet_id: task.outlet_id };
  const stockLine = { product_id: 'product-2', name: 'Green tea', sku: 'GT-25', quantity: 0 };
  await saveRecords('orders', buildDeviceOrder(fields));
  await saveRecords('stockCounts', buildDeviceStockCount({ ...fields, lines: [stockLine] }));
  await organisation.addFinishedVisit(task, {
    id,
    answers: { 'question-1': true },
    media_ids: [photoId],
  });
  await organisation.addPhoto({ id: photoId, task_id: task.id, visit_id: id });
  await expect
    .poll(() => organisation.listRecords('tasks'))
    .toMatchObject([{ status: 'submitted' }]);
  return id;
}

test("a submitted visit appears in each of a regional manager's reports and in the download", async ({
  organisation,
  panel,
}) => {
  const visitId = await submitVisit(organisation);
  await signIn(panel, await organisation.addUser({ role: 'manager', region: 'North' }));
  const reports = new ReportsPage(panel);

  await reports.open();
  await expect(reports.getQuestionTotals('Is the promo display in place?')).toContainText(
    /Yes\s*1\s*100%/,
  );

  await reports.showReport('Out of stock');
  await expect(reports.getRows('Green tea')).toHaveCount(1);

  await reports.showReport('Photos');
  await expect(reports.getPhotos()).toHaveCount(1);

  await reports.showReport('Orders');
  await expect(reports.getRows('Corner Market')).toHaveText([/Awaiting approval.*182\.00/]);
  expect((await reports.downloadSheets())['Order lines']).toEqual([
    [
      expect.any(Date),
      'Corner Market',
      'Anna Weber',
      'Apple juice 1 L',
      'AJ-100',
      4,
      45.5,
      182,
      visitId,
    ],
  ]);

  await reports.getRows('Corner Market').click();
  await expect(panel).toHaveURL(new RegExp(`/visits\\?.*visit=${visitId}`));
});

test("a visit is reported under the template that it answered, not its task's present one", async ({
  organisation,
  panel,
}) => {
  const answeredTemplate = await organisation.addTemplate({ title: 'Promo check' });
  const presentTemplate = await organisation.addTemplate({ title: 'Shelf audit' });
  const task = await organisation.addTask({
    template_id: presentTemplate.template_id,
    template_version: 1,
    steps: ['questionnaire'],
  });
  await organisation.addFinishedVisit(task, {
    template_id: answeredTemplate.template_id,
    answers: { 'question-1': true },
  });
  await expect
    .poll(() => organisation.listRecords('tasks'))
    .toMatchObject([{ status: 'submitted' }]);
  await signIn(panel, organisation.manager);

  await panel.goto(`/reports?template=${answeredTemplate.template_id}`);

  await expect(
    new ReportsPage(panel).getQuestionTotals('Is the promo display in place?'),
  ).toContainText(/Yes\s*1\s*100%/);
});
