import { AppError } from '@shelfroute/core/errors';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { User } from '@shelfroute/core/records/user';
import type { Transaction } from 'firebase-admin/firestore';

import { assertAccess } from '../shared/access';
import { requireRecord } from '../shared/collections';

/** Whether this is a census outlet as the phone wrote it, which its trigger has yet to complete. */
export function isIncomplete(outlet: Partial<Outlet>): boolean {
  return outlet.region === undefined;
}

export function assertOutletAccess(caller: User, outlet: Outlet): void {
  assertAccess(caller, outlet);
  if (isIncomplete(outlet))
    throw new AppError('not_found', `census outlet ${outlet.id} has no region yet`);
}

export function assertNotMerged({ id, name, status }: Outlet): void {
  if (status === 'merged') throw new AppError('outlet_merged', `outlet ${id} is merged`, { name });
}

export function assertCompletePosition({ lat, lon }: Pick<Outlet, 'lat' | 'lon'>): void {
  if ((lat === null) === (lon === null)) return;
  throw new AppError('invalid_request', `lat and lon must both be set, received ${lat}, ${lon}`, {
    field: lat === null ? 'lat' : 'lon',
  });
}

export async function fetchManagedOutlet(
  transaction: Transaction,
  caller: User,
  outletId: string,
): Promise<Outlet> {
  const outlet = await requireRecord('outlets', outletId, transaction);
  assertOutletAccess(caller, outlet);
  return outlet;
}
