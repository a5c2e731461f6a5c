import { updateOrganisationContract } from '@shelfroute/core/callables/users';
import { AppError } from '@shelfroute/core/errors';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { difference, uniq, without } from 'es-toolkit';

import { ADMIN_ROLES } from '../shared/access';
import { fetchOrganisation, getReference, queryOrganisation } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';

async function assertRegionUnused(orgId: string, region: string): Promise<void> {
  const [users, outlets] = await Promise.all([
    queryOrganisation('users', orgId).where('region', '==', region).limit(1).get(),
    queryOrganisation('outlets', orgId)
      .where('region', '==', region)
      .where('status', 'in', ['pending', 'approved'])
      .limit(1)
      .get(),
  ]);
  if (!users.empty || !outlets.empty) {
    throw new AppError('region_in_use', `region "${region}" has users or outlets`, { region });
  }
}

export const updateOrganisation = defineCallable(
  updateOrganisationContract,
  { roles: ADMIN_ROLES },
  async (request, { org_id }) => {
    const organisation = await fetchOrganisation(org_id);
    const regions = without(uniq(request.regions), UNASSIGNED_REGION);
    const removedRegions = difference(organisation.regions, regions);
    await Promise.all(removedRegions.map((region) => assertRegionUnused(org_id, region)));
    await getReference('organisations', org_id).update({ ...request, regions });
    return {};
  },
);
