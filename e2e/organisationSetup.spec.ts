import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { getProjectPath } from '@shelfroute/dev/stack/paths';
import { OUTLET_POSITION } from '@shelfroute/dev/testing/builders';

import { CataloguePage } from './pages/panel/CataloguePage';
import { DashboardPage } from './pages/panel/DashboardPage';
import { OutletsPage } from './pages/panel/OutletsPage';
import { TasksPage } from './pages/panel/TasksPage';
import { TemplatesPage } from './pages/panel/TemplatesPage';
import { UsersPage } from './pages/panel/UsersPage';
import { VisitsPage } from './pages/panel/VisitsPage';
import { QuestionnairePage } from './pages/phone/QuestionnairePage';
import { TodayPage } from './pages/phone/TodayPage';
import { VisitPage } from './pages/phone/VisitPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const OUTLET_NAME = 'Quay Deli';
const TEMPLATE_TITLE = 'Shelf audit';
const QUESTION = 'Is the promo display in place?';
const TIME_ZONE = 'Europe/Berlin';

/** The command inherits the variables that address the local stack. */
async function runCreateOrganisation(adminEmail: string) {
  const options = [
    '--name=Harbour Distribution',
    `--admin-email=${adminEmail}`,
    '--admin-name=Helen Marsh',
    `--time-zone=${TIME_ZONE}`,
    '--currency=EUR',
  ];
  await promisify(execFile)('npm', ['run', 'create-organisation', '--', ...options], {
    cwd: getProjectPath('.'),
  });
}

test('a new organisation reaches an approved visit through the interface alone', async ({
  panel,
  phone,
}) => {
  test.slow();
  const admin = { email: `${randomUUID()}@example.com` };
  const worker = { email: `${randomUUID()}@example.com`, full_name: 'Anna Weber' };
  const dashboard = new DashboardPage(panel);
  const users = new UsersPage(panel);
  const outlets = new OutletsPage(panel);
  const catalogue = new CataloguePage(panel);
  const templates = new TemplatesPage(panel);
  const tasks = new TasksPage(panel);
  const visits = new VisitsPage(panel);
  const today = new TodayPage(phone);
  const visit = new VisitPage(phone);

  await test.step('the operator creates the organisation', async () => {
    await runCreateOrganisation(admin.email);
    await signIn(panel, admin);
    await expect(dashboard.getSetupChecklist()).toContainText('0 of 5 done');
  });

  await test.step('the admin works through the setup checklist', async () => {
    await users.open();
    await users.inviteWorker(worker);
    await outlets.open();
    await outlets.addOutlet(OUTLET_NAME, OUTLET_POSITION);
    await catalogue.open();
    await catalogue.addProduct({ name: 'Apple juice 1 L', price: '45.50' });
    await templates.open();
    await templates.publishYesNoTemplate(TEMPLATE_TITLE, QUESTION);
    await dashboard.open();
    await expect(dashboard.getSetupChecklist()).toContainText('4 of 5 done');
    await tasks.open();
    await tasks.createTask({
      worker: worker.full_name,
      outlet: OUTLET_NAME,
      steps: ['Questionnaire'],
      template: TEMPLATE_TITLE,
      timeZone: TIME_ZONE,
    });
  });

  await test.step('the worker does the visit', async () => {
    await signIn(phone, worker);
    await today.startVisit(OUTLET_NAME);
    await visit.openStep('Questionnaire');
    await new QuestionnairePage(phone).choose(QUESTION, 'Yes');
    await visit.closeStep();
    await visit.finish();
  });

  await test.step('the admin approves it', async () => {
    await visits.open();
    await visits.openVisit(OUTLET_NAME);
    await visits.approve();
  });

  await expect(today.getTask(OUTLET_NAME)).toContainText('Approved');
});
