import { AppError } from '@shelfroute/core/errors';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import type { Organisation } from '@shelfroute/core/records/organisation';
import type { Role, User } from '@shelfroute/core/records/user';

export const MANAGER_ROLES: readonly Role[] = ['manager', 'admin'];
export const ADMIN_ROLES: readonly Role[] = ['admin'];

/** A record with no `region` field, such as a product, belongs to the whole organisation. */
interface ScopedRecord {
  org_id: string;
  region?: string | null;
}

export function hasAccess(caller: User, record: ScopedRecord): boolean {
  const isInRegion =
    caller.region === null || record.region === undefined || record.region === caller.region;
  return record.org_id === caller.org_id && isInRegion;
}

/** Throws `forbidden` unless `record` is in the organisation and region of `caller`. */
export function assertAccess(caller: User, record: ScopedRecord): void {
  if (!hasAccess(caller, record)) {
    throw new AppError(
      'forbidden',
      `record is outside the organisation or region of user ${caller.id}`,
    );
  }
}

export function assertKnownRegion(organisation: Organisation, region: string): void {
  if (region !== UNASSIGNED_REGION && !organisation.regions.includes(region)) {
    throw new AppError('unknown_region', `organisation has no region "${region}"`, { region });
  }
}
