import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';

import { TasksPage } from '../pages/panel/TasksPage';
import { UsersPage } from '../pages/panel/UsersPage';
import { clickControl, test } from './fixtures';
import { abortRequest, stallRequest } from './networkStates';

test('panel dialogs that fail or are in progress', async ({
  panel,
  panelScreens: screens,
  organisation,
  expectedErrors,
}) => {
  const { admin, worker, outlet } = organisation;
  await organisation.addOutlet({ name: 'Station Kiosk', region: UNASSIGNED_REGION });
  await organisation.addOutlet({ name: 'Quay Deli', region: UNASSIGNED_REGION });
  await screens.signIn(admin);

  await test.step('user menu', async () => {
    await new UsersPage(panel).open();
    await clickControl(panel, `Actions for ${worker.full_name}`);
    await screens.capture('user-menu');
    await clickControl(panel, 'Hand over tasks', 'menuitem');
    await clickControl(panel, 'Close');
  });

  await test.step('task that is not saved', async () => {
    const tasks = new TasksPage(panel);
    expectedErrors.push(/ERR_FAILED .*createTasks/);
    await panel.route(/\/createTasks$/, abortRequest);
    await tasks.fillTask({ worker: worker.full_name, outlet: outlet.name });
    await tasks.form.submit();
    await tasks.form.dialog.getByRole('alert').waitFor();
    await screens.capture('task-form-failure');
    // A confirmation keeps the language in which it was opened.
    await screens.captureState('discard-confirmation', {
      enter: () => clickControl(panel, /^(Cancel|Отмена)$/),
      leave: () => clickControl(panel, /^(Keep editing|Вернуться)$/),
    });
    await clickControl(panel, 'Cancel');
    await clickControl(panel, 'Discard');
  });

  await test.step('outlets that are being moved', async () => {
    await panel.route(/\/moveOutlets$/, stallRequest);
    await clickControl(panel, 'Outlets', 'link');
    await clickControl(panel, 'Show');
    await screens.capture('outlets-unassigned');
    await clickControl(panel, 'Move those listed');
    await clickControl(panel, 'Move');
    await screens.capture('outlets-moving');
  });
});
