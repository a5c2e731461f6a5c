import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { synchroniseOrganisationPlans } from '../plans/synchronisePlan';
import { rebuildStatistics } from '../statistics/rebuildStatistics';

export const onOrganisationUpdated = onDocumentUpdated(
  { document: 'organisations/{orgId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params }) => {
    if (data?.before.get('time_zone') === data?.after.get('time_zone')) return;
    await rebuildStatistics(params.orgId);
    await synchroniseOrganisationPlans(params.orgId, Date.now());
  },
);
