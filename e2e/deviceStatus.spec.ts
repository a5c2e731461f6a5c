import { UsersPage } from './pages/panel/UsersPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test("the Users page shows a phone's last sync once its worker signs in", async ({
  organisation,
  panel,
  phone,
}) => {
  const users = new UsersPage(panel);
  const workerRow = users.getRow(organisation.worker.full_name);
  await signIn(panel, organisation.manager);
  await users.open();
  await expect(workerRow).toContainText('Never synced');

  await signIn(phone, organisation.worker);

  await expect(workerRow).toContainText(/Today, \d\d:\d\d\s*All sent/);
});
