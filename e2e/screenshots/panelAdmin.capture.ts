import { ADMIN_LOGIN, REGIONAL_MANAGER_LOGIN, WORKER_LOGIN } from '@shelfroute/dev/testLogins';

import { IntegrationPage } from '../pages/panel/IntegrationPage';
import { PanelShell } from '../pages/panel/PanelShell';
import { ReportsPage } from '../pages/panel/ReportsPage';
import { clickControl, test } from './fixtures';
import { openPath } from './panelPages';

/** The emulator scans a collection for each visit that a report reads, so the filter is narrow. */
const REPORTS_PATH = `/reports?worker=${WORKER_LOGIN.id}`;

test('panel integration, reports, users and settings', async ({ panel, panelScreens: screens }) => {
  const shell = new PanelShell(panel);
  await screens.signIn(ADMIN_LOGIN);

  await test.step('integration', async () => {
    await new IntegrationPage(panel).open();
    await screens.capture('integration');
    await clickControl(panel, 'Upload files');
    await screens.capture('integration-upload');
    await clickControl(panel, 'Close');
    await clickControl(panel, /^1C/, 'radio');
    await screens.capture('integration-1c');
    await clickControl(panel, /^CRM/, 'radio');
    await screens.capture('integration-crm');
    await clickControl(panel, '2 errors');
    await screens.capture('integration-run-errors');
    await clickControl(panel, 'Close');
  });

  await test.step('reports', async () => {
    const reports = new ReportsPage(panel);
    const totals = panel.getByLabel('Report totals');
    await openPath(panel, REPORTS_PATH);
    await totals.waitFor();
    await screens.capture('report-answers');
    await clickControl(panel, 'By visit');
    await screens.capture('report-answers-by-visit');
    await reports.showReport('Out of stock');
    await totals.waitFor();
    await screens.capture('report-stock');
    await clickControl(panel, 'Every case');
    await screens.capture('report-stock-cases');
    await reports.showReport('Orders');
    await totals.waitFor();
    await screens.capture('report-orders');
    await reports.showReport('Photos');
    await reports.getPhotos().first().waitFor();
    await screens.capture('report-photos');
  });

  await test.step('users and settings', async () => {
    await shell.openSection('Users');
    await screens.capture('users');
    await clickControl(panel, 'Invite user');
    await screens.capture('user-invitation');
    await clickControl(panel, 'Close');
    await shell.openSection('Settings');
    await screens.capture('settings');
  });
});

test('panel of a regional manager', async ({ panel, panelScreens: screens }) => {
  await screens.signIn(REGIONAL_MANAGER_LOGIN);
  await panel.getByText('By worker').waitFor();
  await screens.capture('regional-dashboard');
  await openPath(panel, '/users');
  await screens.capture('regional-users');
  await panel.goto('/settings');
  await panel.getByText('Only administrators').waitFor();
  await screens.capture('no-access');
  await panel.goto('/unknown');
  await panel.getByText('Page not found').waitFor();
  await screens.capture('not-found');
});
