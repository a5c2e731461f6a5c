import { MANAGER_LOGIN } from '@shelfroute/dev/testLogins';

import { ImportDialog } from '../pages/panel/ImportDialog';
import { OutletsPage } from '../pages/panel/OutletsPage';
import { PanelShell } from '../pages/panel/PanelShell';
import { TasksPage } from '../pages/panel/TasksPage';
import { VisitsPage } from '../pages/panel/VisitsPage';
import { clickControl, test } from './fixtures';

const PRICE_LIST = 'Code,Name,Price\n001,Rye bread,32.00\n002,Sea salt,on request\n';

test('panel dashboard and tasks', async ({ panel, panelScreens: screens }) => {
  await screens.signIn(MANAGER_LOGIN);
  await panel.getByText('By worker').waitFor();
  await screens.capture('dashboard');

  await test.step('tasks', async () => {
    const tasks = new TasksPage(panel);
    await tasks.open();
    await screens.capture('tasks');
    await tasks.getRows('Anna Weber').first().click();
    await screens.capture('task');
    await clickControl(panel, 'Close');
    await clickControl(panel, 'New task');
    // A field's error keeps the language in which the form was submitted.
    await screens.captureState('task-form-error', {
      enter: () => tasks.form.submit(),
    });
    await clickControl(panel, 'Close');
    await clickControl(panel, 'Hand over');
    await screens.capture('hand-over');
    await clickControl(panel, 'Close');
    await tasks.openView('Week');
    await screens.capture('week');
    await tasks.openView('Recurring plans');
    await screens.capture('plans');
    await clickControl(panel, 'New plan');
    await screens.capture('plan-form');
    await clickControl(panel, 'Close');
  });
});

test('panel visit review', async ({ panel, panelScreens: screens }) => {
  const visits = new VisitsPage(panel);
  await screens.signIn(MANAGER_LOGIN);
  await visits.open();
  // A visit that started far from its outlet is labelled with the distance.
  await visits.queue
    .getByText(/^\d+ m$/)
    .first()
    .click();
  await visits.photos.first().waitFor();
  await screens.capture('visit-review');
  await clickControl(panel, 'Return with comment');
  await screens.capture('visit-return');
  await clickControl(panel, 'Close');
  await visits.photos.first().click();
  await screens.capture('visit-photo');
});

test('panel outlets, catalogue and templates', async ({ panel, panelScreens: screens }) => {
  const shell = new PanelShell(panel);
  await screens.signIn(MANAGER_LOGIN);

  await test.step('outlets', async () => {
    const outlets = new OutletsPage(panel);
    await outlets.open();
    await screens.capture('outlets');
    await clickControl(panel, 'Add outlet');
    await screens.capture('outlet-form');
    await clickControl(panel, 'Close');
    await outlets.showList('To approve');
    await outlets.getRow('Corner Mkt').click();
    await screens.capture('outlet-approval');
    await clickControl(panel, 'Compare and merge');
    await screens.capture('outlet-merge');
    await panel.goto('/outlets?view=map');
    await panel.getByLabel('Map of outlets').first().waitFor();
    await screens.capture('outlets-map');
  });

  await test.step('catalogue', async () => {
    await shell.openSection('Catalogue');
    await screens.capture('catalogue');
    await clickControl(panel, 'Add product');
    await screens.capture('product-form');
    await clickControl(panel, 'Close');

    await new ImportDialog(panel).openFile(Buffer.from(PRICE_LIST));
    await panel.getByRole('button', { name: /^Import \d/ }).waitFor();
    await screens.capture('import');
  });

  await test.step('templates', async () => {
    await panel.goto('/templates');
    const template = panel.getByRole('row', { name: 'Shelf audit' });
    await template.waitFor();
    await screens.capture('templates');
    await template.click();
    await panel.getByLabel('Phone preview').waitFor();
    await screens.capture('template-editor');
  });
});
