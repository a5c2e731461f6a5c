import { REGIONAL_MANAGER_LOGIN } from '@shelfroute/dev/testLogins';

import { PanelShell } from '../pages/panel/PanelShell';
import { test } from './fixtures';
import { addLongContent } from './longContent';
import {
  FAILED_REQUEST_ERROR,
  LISTENERS_STALLED,
  PANEL_OFFLINE,
  QUERIES_FAILING,
  QUERIES_STALLED,
} from './networkStates';

const LIST_SECTIONS = ['Tasks', 'Visits', 'Catalogue', 'Templates', 'Reports', 'Integration'];

test('panel of a regional manager', async ({ panel, panelScreens: screens, expectedErrors }) => {
  const shell = new PanelShell(panel);
  await screens.signIn(REGIONAL_MANAGER_LOGIN);
  await panel.getByText('By worker').waitFor();
  await screens.capture('regional-dashboard');
  await shell.openSection('Users');
  await screens.capture('regional-users');
  await screens.captureState('regional-users-offline', PANEL_OFFLINE);
  await panel.goto('/settings');
  await panel.getByText('Only administrators').waitFor();
  await screens.capture('no-access');

  expectedErrors.push(FAILED_REQUEST_ERROR);
  await shell.openSection('Reports');
  await screens.captureState('reports-loading', QUERIES_STALLED);
  await screens.captureState('reports-error', QUERIES_FAILING);
  await screens.captureState('shell-loading', LISTENERS_STALLED);
});

test('panel empty states and long content', async ({
  panel,
  panelScreens: screens,
  organisation,
}) => {
  const shell = new PanelShell(panel);
  await screens.signIn(organisation.admin);
  await panel.getByRole('heading', { level: 1 }).waitFor();
  await screens.capture('dashboard-empty');
  for (const section of LIST_SECTIONS) {
    await shell.openSection(section);
    await screens.capture(`${section.toLowerCase()}-empty`);
  }

  const { task } = await addLongContent(organisation);
  await organisation.addFinishedVisit(task);
  await shell.openSection('Tasks');
  await screens.capture('tasks-long');
  await shell.openSection('Visits');
  await panel.getByRole('button', { name: 'Return with comment' }).waitFor();
  await screens.capture('visit-review-long');
});
