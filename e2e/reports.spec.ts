import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { ReportsPage } from './pages/panel/ReportsPage';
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
  const photoId = randomUUID();
  const stockLine = { product_id: 'product-2', name: 'Green tea', sku: 'GT-25', quantity: 0 };
  const { id } = await organisation.addFinishedVisit(
    task,
    { answers: { 'question-1': true }, media_ids: [photoId] },
    { order: {}, stockCount: { lines: [stockLine] } },
  );
  await organisation.addPhoto({ id: photoId, task_id: task.id, visit_id: id });
  await organisation.waitUntilSubmitted(task);
  return id;
}

async function openRegionalReports(organisation: TestOrganisation, panel: Page) {
  await signIn(panel, await organisation.addUser({ role: 'manager', region: 'North' }));
  const reports = new ReportsPage(panel);
  await reports.open();
  return reports;
}

test("a submitted visit appears in each of a regional manager's reports", async ({
  organisation,
  panel,
}) => {
  await submitVisit(organisation);

  const reports = await openRegionalReports(organisation, panel);

  await expect(reports.getQuestionTotals('Is the promo display in place?')).toContainText(
    /Yes\s*1\s*100%/,
  );
  await reports.showReport('Out of stock');
  await expect(reports.getRows('Green tea')).toHaveCount(1);
  await reports.showReport('Photos');
  await expect(reports.getPhotos()).toHaveCount(1);
  await reports.showReport('Orders');
  await expect(reports.getRows('Corner Market')).toHaveText([/Awaiting approval.*182\.00/]);
});

test('the download of the Orders report has every line', async ({ organisation, panel }) => {
  const visitId = await submitVisit(organisation);
  const reports = await openRegionalReports(organisation, panel);
  await reports.showReport('Orders');
  await reports.getRows('182.00').waitFor();

  const sheets = await reports.downloadSheets();

  expect(sheets['Order lines']).toEqual([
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
});

test('a row of the Orders report opens its visit', async ({ organisation, panel }) => {
  const visitId = await submitVisit(organisation);
  const reports = await openRegionalReports(organisation, panel);
  await reports.showReport('Orders');

  await reports.getRows('182.00').click();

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
  await organisation.waitUntilSubmitted(task);
  await signIn(panel, organisation.manager);

  await panel.goto(`/reports?template=${answeredTemplate.template_id}`);

  await expect(
    new ReportsPage(panel).getQuestionTotals('Is the promo display in place?'),
  ).toContainText(/Yes\s*1\s*100%/);
});
