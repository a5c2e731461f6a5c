import { DEMO_ORG_ID } from '@shelfroute/dev/testLogins';

import { CensusPage } from '../pages/phone/CensusPage';
import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { ProfilePage } from '../pages/phone/ProfilePage';
import { clickControl, test, waitForText } from './fixtures';
import { LONG_NAME } from './longContent';

const PIN = '2580';

test('phone outlets, census and profile', async ({
  phone,
  phoneScreens: screens,
  organisation,
}) => {
  const device = new PreviewDevice(phone);
  const census = new CensusPage(phone);
  const searchField = phone.getByRole('searchbox');
  const worker = await organisation.addUser({
    org_id: DEMO_ORG_ID,
    region: 'Centre',
    full_name: 'Zoe Winter',
  });
  await screens.signIn(worker);

  await test.step('outlets', async () => {
    await clickControl(phone, 'Outlets', 'tab');
    await screens.capture('outlets');
    await searchField.fill('Zebra');
    await screens.capture('outlets-no-match');
    await searchField.fill('Corner Market');
    await clickControl(phone, /^Corner Market,/);
    await screens.capture('outlet');
    await clickControl(phone, 'Start unplanned visit');
    await clickControl(phone, 'Questionnaire', 'checkbox');
    await screens.capture('unplanned-visit');
    await clickControl(phone, 'Back');
    await clickControl(phone, 'Back');
  });

  await test.step('census', async () => {
    await census.open();
    await screens.capture('census');
    await device.setPermission('location', 'denied');
    await screens.capture('census-location-denied');
    await device.update({ hasMap: false });
    await device.setPermission('location', 'granted');
    await screens.capture('census-without-map');
    await device.update({ hasMap: true });
    await clickControl(phone, 'Added by me', 'radio');
    await screens.capture('census-own-empty');
    await census.newOutletButton.click();
    await waitForText(phone, 'Position recorded');
    await screens.capture('new-outlet');
    await census.save();
    await screens.capture('new-outlet-error');
    await clickControl(phone, 'Back');
    await census.enterOutlet('Corner Mkt');
    await screens.capture('new-outlet-filled');
    await census.save();
    await census.duplicatePrompt.waitFor();
    await screens.capture('new-outlet-duplicate');
    await clickControl(phone, 'Back to the form');
    await clickControl(phone, 'Discard draft');
    await clickControl(phone, 'Discard');
  });

  await test.step('profile', async () => {
    const profile = new ProfilePage(phone);
    await profile.open();
    await screens.capture('profile');
    await profile.requestSignOut();
    await screens.capture('sign-out');
    await clickControl(phone, 'Stay signed in');
    await clickControl(phone, 'App lock', 'switch');
    await screens.capture('pin-setup');
    await clickControl(phone, 'Back');
    await profile.turnOnLock(PIN);
    await screens.capture('profile-with-lock');
    await phone.reload();
    await profile.enterPin('1111');
    await screens.capture('lock');
  });
});

test('phone outlet decisions and long names', async ({
  phone,
  phoneScreens: screens,
  organisation,
}) => {
  const worker = await organisation.addUser({ full_name: LONG_NAME, region: 'South' });
  const ownFields = { owner_id: worker.id, created_by: worker.id, region: 'South' };
  await screens.signIn(worker);
  await clickControl(phone, 'Outlets', 'tab');
  await screens.capture('outlets-empty');
  await clickControl(phone, 'Census', 'tab');
  await screens.capture('census-empty');

  await organisation.addOutlet({
    ...ownFields,
    name: LONG_NAME,
    address: LONG_NAME,
    contact_name: LONG_NAME,
    notes: LONG_NAME,
    status: 'pending',
  });
  await organisation.addOutlet({
    ...ownFields,
    name: 'Park Kiosk',
    type: 'kiosk',
    status: 'rejected',
    review_comment: 'It closed in the spring.',
  });
  await clickControl(phone, 'Added by me', 'radio');
  await waitForText(phone, 'Park Kiosk');
  await screens.capture('census-own');
  await clickControl(phone, /^Park Kiosk,/);
  await screens.capture('outlet-rejected');
  await clickControl(phone, 'Back');
  await clickControl(phone, new RegExp(`^${LONG_NAME},`));
  await screens.capture('outlet-long');
  await clickControl(phone, 'Back');
  await new ProfilePage(phone).open();
  await screens.capture('profile-long');
});
