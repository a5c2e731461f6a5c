import { OutletsPage } from './pages/panel/OutletsPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('an approved census outlet joins the active outlets', async ({ organisation, panel }) => {
  await organisation.addOutlet({
    name: 'Quay Deli',
    status: 'pending',
    owner_id: organisation.worker.id,
  });
  const outlets = new OutletsPage(panel);
  await signIn(panel, organisation.manager);
  await outlets.open();
  await outlets.showList('To approve');

  await outlets.approveOutlet('Quay Deli');

  await outlets.showList('Active');
  await expect(outlets.getRow('Corner Market')).toBeVisible();
  await expect(outlets.getRow('Quay Deli')).toBeVisible();
});

test('a census outlet is merged into its possible duplicate', async ({ organisation, panel }) => {
  const censusOutlet = await organisation.addOutlet({
    name: 'Corner Mkt',
    status: 'pending',
    owner_id: organisation.worker.id,
  });
  const outlets = new OutletsPage(panel);
  await signIn(panel, organisation.manager);
  await outlets.open();
  await outlets.showList('To approve');

  await outlets.mergeIntoPossibleDuplicate('Corner Mkt');

  expect(await organisation.listRecords('outlets')).toContainEqual(
    expect.objectContaining({
      id: censusOutlet.id,
      status: 'merged',
      merged_into: organisation.outlet.id,
    }),
  );
});

test('the listed outlets without a region move to the chosen one', async ({
  organisation,
  panel,
}) => {
  await organisation.addOutlet({ name: 'Quay Deli', region: 'unassigned' });
  await organisation.addOutlet({ name: 'Station Kiosk', region: 'unassigned' });
  const outlets = new OutletsPage(panel);
  await signIn(panel, organisation.manager);
  await outlets.open();

  await outlets.moveUnassignedOutlets();

  const regions = (await organisation.listRecords('outlets')).map(({ region }) => region);
  expect(regions).toEqual(['North', 'North', 'North']);
});
