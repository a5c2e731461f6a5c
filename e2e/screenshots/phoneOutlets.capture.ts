import { WORKER_LOGIN } from '@shelfroute/dev/testLogins';

import { CensusPage } from '../pages/phone/CensusPage';
import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { ProfilePage } from '../pages/phone/ProfilePage';
import { clickControl, test } from './fixtures';

const PIN = '2580';

test('phone outlets, census and profile', async ({ phone, phoneScreens: screens }) => {
  const device = new PreviewDevice(phone);
  await screens.signIn(WORKER_LOGIN);

  await test.step('outlets', async () => {
    const searchField = phone.getByPlaceholder('Name, address or code');
    await clickControl(phone, 'Outlets', 'tab');
    await screens.capture('outlets');
    await searchField.fill('Zebra');
    await screens.capture('outlets-no-match');
    await searchField.fill('Corner Market');
    await clickControl(phone, /^Corner Market,/);
    await screens.capture('outlet');
    await clickControl(phone, /Stock check/);
    await phone.getByRole('button', { name: 'Photo 1' }).locator('img').waitFor();
    await screens.capture('past-visit');
    await clickControl(phone, 'Back');
    await clickControl(phone, 'Start unplanned visit');
    await screens.capture('unplanned-visit');
    await clickControl(phone, 'Back');
    await clickControl(phone, 'Back');
  });

  await test.step('census', async () => {
    const census = new CensusPage(phone);
    await census.open();
    await screens.capture('census');
    await device.setPermission('location', 'denied');
    await screens.capture('census-location-denied');
    await device.setPermission('location', 'granted');
    await clickControl(phone, 'Added by me', 'radio');
    await screens.capture('census-own');
    await census.newOutletButton.click();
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
    await clickControl(phone, 'Back');
  });

  await test.step('profile', async () => {
    const profile = new ProfilePage(phone);
    await profile.open();
    await screens.capture('profile');
    await profile.requestSignOut();
    await screens.capture('sign-out');
    await clickControl(phone, /^(Cancel|Stay signed in)$/);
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
