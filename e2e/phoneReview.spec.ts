import { offsetCoordinates } from '@shelfroute/core/geo';
import { OUTLET_POSITION } from '@shelfroute/dev/testing/builders';

import { PreviewDevice } from './pages/phone/PreviewDevice';
import { ReviewPage } from './pages/phone/ReviewPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test.beforeEach(async ({ organisation, phone }) => {
  const { template_id, version } = await organisation.addTemplate({
    questions: [{ id: 'position', type: 'text', label: 'Shelf position', required: true }],
  });
  const task = await organisation.addTask({
    steps: ['questionnaire'],
    template_id,
    template_version: version,
  });
  const start = offsetCoordinates(OUTLET_POSITION, 450, 0);
  await organisation.addFinishedVisit(task, {
    start_lat: start.lat,
    start_lon: start.lon,
    answers: { position: 'Eye level' },
  });
  await organisation.waitUntilSubmitted(task);
  await signIn(phone, organisation.manager);
  await new ReviewPage(phone).getRow('Corner Market').waitFor();
});

test('review mode shows a visit with its flag and answers', async ({ phone }) => {
  await new ReviewPage(phone).openVisit('Corner Market');

  await expect(phone.getByText('Started 450 m from the outlet.')).toBeVisible();
  await expect(phone.getByText('Eye level')).toBeVisible();
});

test('statistics opened offline load when the network returns', async ({ organisation, phone }) => {
  const device = new PreviewDevice(phone);
  const review = new ReviewPage(phone);
  await expect
    .poll(() => organisation.listRecords('workerStats'))
    .toMatchObject([{ days_json: expect.stringContaining('"done_count":1') }]);
  await device.setOffline(true);
  await review.openStatistics();
  await expect(phone.getByText('This needs a connection')).toBeVisible();

  await device.setOffline(false);

  await expect(review.getRow('Anna Weber')).toContainText('1 of 1');
});
