import { reportDeviceStatusContract } from '@shelfroute/core/callables/users';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { ROLES } from '@shelfroute/core/records/user';

import { getReference } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';

export const reportDeviceStatus = defineCallable(
  reportDeviceStatusContract,
  { roles: ROLES },
  async (request, caller) => {
    const id = `${caller.id}_${request.device_id}`;
    await getReference('devices', id).set({
      ...request,
      id,
      org_id: caller.org_id,
      owner_id: caller.id,
      region: caller.region ?? UNASSIGNED_REGION,
      last_sync_at: Date.now(),
    });
    return {};
  },
);
