import { PreviewDevice } from './pages/phone/PreviewDevice';
import { ProfilePage } from './pages/phone/ProfilePage';
import { TodayPage } from './pages/phone/TodayPage';
import { VisitPage } from './pages/phone/VisitPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('acceptance 12: signing out with 3 unsent items warns and needs confirmation', async ({
  organisation,
  phone,
}) => {
  const today = new TodayPage(phone);
  const visit = new VisitPage(phone);
  const profile = new ProfilePage(phone);
  await organisation.addTask({ steps: ['media'], template_id: null, template_version: null });
  await signIn(phone, organisation.worker);
  await today.getTask('Corner Market').waitFor();
  await new PreviewDevice(phone).setOffline(true);
  await today.startVisit('Corner Market');
  await visit.addPhotos(2);
  await visit.finish();
  await profile.open();

  await profile.requestSignOut();

  await expect(profile.signOutDialog).toContainText("3 items haven't been sent");
  await profile.signOutDialog.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(phone.getByLabel('Work e-mail')).toBeVisible();
});

test('a restarted app stays locked until the correct PIN is entered', async ({
  organisation,
  phone,
}) => {
  const profile = new ProfilePage(phone);
  await signIn(phone, organisation.worker);
  await profile.open();
  await profile.turnOnLock('2580');

  await phone.reload();

  await profile.enterPin('1111');
  await expect(phone.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  await profile.enterPin('2580');
  await expect(phone.getByRole('heading', { name: 'Enter your PIN' })).toBeHidden();
  await expect(new TodayPage(phone).heading).toBeVisible();
});
