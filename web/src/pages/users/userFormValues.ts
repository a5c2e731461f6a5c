import { type Locale, UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import type { Role } from '@shelfroute/core/records/user';

export interface UserFormValues {
  email: string;
  full_name: string;
  role: Role;
  region: string | null;
  locale: Locale;
}

/** Returns the region to keep when a user with `region` is given `role`. */
export function getRegionForRole(role: Role, region: string | null): string | null {
  if (role === 'worker') return region ?? UNASSIGNED_REGION;
  return role === 'admin' || region === UNASSIGNED_REGION ? null : region;
}
