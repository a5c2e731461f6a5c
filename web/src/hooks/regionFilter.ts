import type { User } from '@shelfroute/core/records/user';

/**
 * Returns the region that a `region` URL parameter selects. It is always null for a regional
 * manager, who reads only their own region and has no control that clears the parameter.
 */
export function getRegionFilter(
  user: Pick<User, 'region'>,
  parameter: string | undefined,
): string | null {
  return user.region ? null : (parameter ?? null);
}
