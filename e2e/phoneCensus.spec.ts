import { offsetCoordinates } from '@shelfroute/core/geo';
import { OUTLET_POSITION } from '@shelfroute/dev/testing/builders';

import { VisitsPage } from './pages/panel/VisitsPage';
import { CensusPage } from './pages/phone/CensusPage';
import { OutletPage } from './pages/phone/OutletPage';
import { PreviewDevice } from './pages/phone/PreviewDevice';
import { TodayPage } from './pages/phone/TodayPage';
import { VisitPage } from './pages/phone/VisitPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test.beforeEach(async ({ organisation, phone }) => {
  await signIn(phone, organisation.worker);
  await new PreviewDevice(phone).moveTo(offsetCoordinates(OUTLET_POSITION, 10, 0));
  const census = new CensusPage(phone);
  await census.open();
  await census.getPin('Corner Market').waitFor();
});

test('acceptance 8: "Corner Mkt" 10 m from "Corner Market" prompts, and can still be saved', async ({
  phone,
}) => {
  const census = new CensusPage(phone);
  await census.enterOutlet('Corner Mkt');

  await census.save();

  await expect(census.duplicatePrompt).toContainText('Corner Market');
  await expect(census.duplicatePrompt).toContainText('10 m');
  await census.saveDespiteDuplicate();
  await expect(new OutletPage(phone).pendingNotice).toBeVisible();
});

test('the New outlet form keeps its input when the app is killed', async ({ phone }) => {
  const census = new CensusPage(phone);
  await census.enterOutlet('Park Kiosk');

  await phone.reload();

  await census.open();
  await census.continueDraft();
  await expect(census.nameField).toHaveValue('Park Kiosk');
  await expect(census.facadePhoto).toBeVisible();
});

test('an offline unplanned visit to an outlet just added by census reaches review', async ({
  organisation,
  panel,
  phone,
}) => {
  const device = new PreviewDevice(phone);
  const census = new CensusPage(phone);
  const visit = new VisitPage(phone);
  await device.setOffline(true);
  await census.enterOutlet('Park Kiosk');
  await census.save();
  await new OutletPage(phone).startUnplannedVisit();
  await visit.addPhotos(1);
  await visit.finish();
  await expect(new TodayPage(phone).syncBadge).toHaveAccessibleName('4 unsent');

  await device.setOffline(false);

  await signIn(panel, organisation.manager);
  const visits = new VisitsPage(panel);
  await visits.open();
  await visits.openVisit('Park Kiosk');
  await expect(visits.review).toContainText('unplanned');
  await expect(visits.photos).toHaveCount(1);
});
