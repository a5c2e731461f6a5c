import type { Page } from '@playwright/test';

import { OutletsPage } from './pages/panel/OutletsPage';
import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/organisation';
import { signIn } from './support/signIn';

function addCensusOutlet(organisation: TestOrganisation, name: string) {
  return organisation.addOutlet({ name, status: 'pending', owner_id: organisation.worker.id });
}

async function openOutlets(organisation: TestOrganisation, panel: Page) {
  const outlets = new OutletsPage(panel);
  await signIn(panel, organisation.manager);
  await outlets.open();
  return outlets;
}

test('an approved census outlet joins the active outlets', async ({ organisation, panel }) => {
  await addCensusOutlet(organisation, 'Quay Deli');
  const outlets = await openOutlets(organisation, panel);
  await outlets.showList('To approve');

  await outlets.approveOutlet('Quay Deli');

  await outlets.showList('Active');
  await expect(outlets.getRow('Corner Market')).toBeVisible();
  await expect(outlets.getRow('Quay Deli')).toBeVisible();
});

test('a census outlet is merged into its possible duplicate', async ({ organisation, panel }) => {
  const censusOutlet = await addCensusOutlet(organisation, 'Corner Mkt');
  const outlets = await openOutlets(organisation, panel);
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
  const outlets = await openOutlets(organisation, panel);

  await outlets.moveUnassignedOutlets();

  const regions = (await organisation.listRecords('outlets')).map(({ region }) => region);
  expect(regions).toEqual(['North', 'North', 'North']);
});
