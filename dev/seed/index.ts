import '@shelfroute/functions/initialise';

import { getReference } from '@shelfroute/functions/shared/collections';

import { buildOrganisation, buildUser } from '../testing/builders';
import { DEMO_ORG_ID, TEST_LOGINS } from '../testLogins';

const regions = ['North', 'Centre', 'South'];
await getReference('organisations', DEMO_ORG_ID).set(
  buildOrganisation({ id: DEMO_ORG_ID, regions }),
);
for (const login of TEST_LOGINS) {
  await getReference('users', login.id).set(buildUser({ ...login, org_id: DEMO_ORG_ID }));
}
