import { CRM_TOKEN, FakeCrm } from '../integration/FakeCrm';
import { startLocalServer } from '../integration/startLocalServer';
import { runCommand } from '../stack/lifecycle';

runCommand(async () => {
  const crm = new FakeCrm();
  crm.listings.products.push(
    { external_code: 'CRM-1', name: 'Oat biscuits 300 g', price_cents: 3990, unit: 'pcs' },
    { external_code: 'CRM-2', name: 'Apple juice 1 l', price_cents: 4250, unit: 'pcs' },
  );
  crm.listings.outlets.push({ external_code: 'CRM-10', name: 'Station Kiosk', type: 'kiosk' });
  const { url } = await startLocalServer(crm.app);
  console.log(
    `The fake CRM is running. Ctrl-C stops it.\n\n  API address  ${url}\n  Token        ${CRM_TOKEN}`,
  );
  console.log(`  Received     curl -H "Authorization: Bearer ${CRM_TOKEN}" ${url}/received`);
  // Only a signal ends this command.
  await new Promise(() => {});
});
