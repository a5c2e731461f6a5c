import { MANAGER_LOGIN } from '@shelfroute/dev/testLogins';

import { ReviewPage } from '../pages/phone/ReviewPage';
import { clickControl, test } from './fixtures';
import {
  FAILED_REQUEST_ERROR,
  LISTENERS_FAILING,
  LISTENERS_STALLED,
  PHONE_OFFLINE,
} from './networkStates';

test('phone review mode', async ({ phone, phoneScreens: screens, expectedErrors }) => {
  await screens.signIn(MANAGER_LOGIN);
  await clickControl(phone, /^Flagged/, 'radio');
  await screens.capture('review-visits');
  await clickControl(phone, /Far from the outlet/);
  await phone.getByRole('button', { name: 'Photo 1' }).locator('img').first().waitFor();
  await screens.capture('review-visit');
  await clickControl(phone, 'Back');
  await new ReviewPage(phone).openStatistics();
  await screens.capture('statistics');
  await clickControl(phone, '30 days', 'radio');
  await screens.capture('statistics-month');
  await screens.captureState('statistics-offline', PHONE_OFFLINE);

  expectedErrors.push(FAILED_REQUEST_ERROR);
  await screens.captureState('review-visits-loading', LISTENERS_STALLED);
  await screens.captureState('review-visits-error', LISTENERS_FAILING);
});

test('phone review mode without data', async ({ phone, phoneScreens: screens, organisation }) => {
  await screens.signIn(organisation.manager);
  await screens.capture('review-visits-empty');
  await new ReviewPage(phone).openStatistics();
  await screens.capture('statistics-empty');
  await screens.captureState('review-visits-offline', {
    // After a restart, the last queue has not been loaded.
    async enter() {
      await phone.reload();
      await phone.getByRole('radio').last().waitFor();
      await PHONE_OFFLINE.enter(phone);
      await phone.getByRole('radio').last().click();
    },
    leave: PHONE_OFFLINE.leave,
  });
});
