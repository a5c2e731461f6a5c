import type { Outlet } from '@shelfroute/core/records/outlet';
import { isEqual, pick } from 'es-toolkit';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { invalidateOutletPlans, synchroniseOutletPlans } from '../plans/outletPlans';
import { isIncomplete } from './outletAccess';
import { updateFacadePhoto } from './updateFacadePhoto';
import { getTaskState, updateOutletTasks } from './updateOutletTasks';

/** The fields that decide whether a plan has tasks at an outlet. */
const AVAILABILITY_FIELDS = ['region', 'status', 'is_archived', 'merged_into'] as const;

export async function processOutletUpdate(before: Outlet, after: Outlet): Promise<void> {
  if (isIncomplete(before)) return;
  if (!isEqual(getTaskState(before), getTaskState(after))) await updateOutletTasks(after.id);
  if (before.region !== after.region) await updateFacadePhoto(after.id);
  if (!isEqual(pick(before, AVAILABILITY_FIELDS), pick(after, AVAILABILITY_FIELDS)))
    await invalidateOutletPlans(after);
  // Other changes wait for the nightly job, because an import makes many to one plan at once.
  if (before.is_archived && !after.is_archived) await synchroniseOutletPlans(after);
}

export const onOutletUpdated = onDocumentUpdated(
  { document: 'outlets/{outletId}', retry: true, timeoutSeconds: 540 },
  async ({ data }) => {
    if (data) await processOutletUpdate(data.before.data() as Outlet, data.after.data() as Outlet);
  },
);
