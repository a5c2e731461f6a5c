import { MANAGER_LOGIN } from '@shelfroute/dev/testLogins';

import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { ReviewPage } from '../pages/phone/ReviewPage';
import { clickControl, test, waitForText } from './fixtures';
import {
  abortRequest,
  FAILED_REQUEST_ERROR,
  restartWithListenerRoute,
  stallRequest,
} from './networkStates';

test('phone review mode', async ({ phone, phoneScreens: screens }) => {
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
  await new PreviewDevice(phone).setOffline(true);
  await screens.capture('statistics-offline');
});

test('phone review mode without data', async ({
  phone,
  phoneScreens: screens,
  organisation,
  expectedErrors,
}) => {
  await screens.signIn(organisation.manager);
  await waitForText(phone, 'Show all visits');
  await screens.capture('review-visits-empty');
  await new ReviewPage(phone).openStatistics();
  await screens.capture('statistics-empty');

  expectedErrors.push(FAILED_REQUEST_ERROR);
  await restartWithListenerRoute(phone, stallRequest);
  await screens.captureImmediately('review-visits-loading');
  await restartWithListenerRoute(phone, abortRequest);
  await phone.getByRole('button', { name: 'Retry' }).waitFor();
  await screens.capture('review-visits-error');
  await new PreviewDevice(phone).setOffline(true);
  await screens.capture('review-visits-offline');
});
