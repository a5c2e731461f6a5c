import { DAY_MS, HOUR_MS } from '@shelfroute/core/days';
import { getTaskOutletFields } from '@shelfroute/core/taskFields';
import { buildQuestion } from '@shelfroute/dev/testing/builders';

import { PreviewDevice } from '../pages/phone/PreviewDevice';
import { TodayPage } from '../pages/phone/TodayPage';
import { VisitPage } from '../pages/phone/VisitPage';
import { clickControl, test, waitForText } from './fixtures';
import { LONG_NAME } from './longContent';

test('phone task states and long names', async ({ phone, phoneScreens: screens, organisation }) => {
  const device = new PreviewDevice(phone);
  const today = new TodayPage(phone);
  const visit = new VisitPage(phone);
  const outlet = await organisation.addOutlet({ name: LONG_NAME, address: LONG_NAME });
  const template = await organisation.addTemplate({
    title: LONG_NAME,
    questions: [
      buildQuestion({ type: 'single_choice', label: LONG_NAME, options: [LONG_NAME, 'None'] }),
      buildQuestion({ id: 'photo', type: 'photo', label: 'Photo of the display' }),
    ],
  });
  await screens.signIn(organisation.worker);
  await screens.capture('today-empty');
  const yesterday = Date.now() - DAY_MS;
  await organisation.addTask({
    status: 'missed',
    due_from: yesterday - HOUR_MS,
    due_to: yesterday,
  });
  await clickControl(phone, /^Missed earlier/);
  await screens.capture('missed-earlier');
  await clickControl(phone, 'Back');

  const missedTask = await organisation.addTask({ status: 'missed' });
  const task = await organisation.addTask({
    ...getTaskOutletFields(outlet),
    steps: ['questionnaire'],
    template_id: template.template_id,
    template_version: template.version,
    instructions: LONG_NAME,
  });

  await test.step('today and task', async () => {
    await device.setPermission('location', 'undetermined');
    await today.getTask(LONG_NAME).waitFor();
    await screens.capture('today-long');
    await device.update({ database: 'failing', hasMap: false });
    await device.setPermission('location', 'approximate');
    await today.openTask('Corner Market');
    await screens.capture('task-error');
    await device.update({ database: 'normal' });
    await clickControl(phone, 'Retry');
    await screens.capture('task-missed-without-map');
    await organisation.addTask({ ...missedTask, status: 'cancelled' });
    await waitForText(phone, 'This task was cancelled');
    await screens.capture('task-removed');
    await clickControl(phone, 'Back');
    await device.update({ hasMap: true });
    await device.setPermission('location', 'granted');
    await clickControl(phone, /^Planned/, 'radio');
    await today.openTask(LONG_NAME);
    await screens.capture('task-long');
  });

  await test.step('visit', async () => {
    await clickControl(phone, 'Start visit');
    await device.setPermission('camera', 'denied');
    await visit.openStep('Questionnaire');
    await screens.capture('questionnaire-long');
    await device.setPermission('camera', 'granted');
    await visit.closeStep();
    await clickControl(phone, 'Back');
    await screens.capture('today-no-match');
    await today.continueVisit(LONG_NAME);
    await organisation.addTask({ ...task, status: 'cancelled' });
    await waitForText(phone, 'Your manager cancelled this task');
    await screens.capture('visit-task-changed');
    await clickControl(phone, "Can't do this visit");
    await screens.capture('not-possible');
    await clickControl(phone, 'Other', 'radio');
    await clickControl(phone, 'Send report');
    await screens.capture('not-possible-error');
  });
});
