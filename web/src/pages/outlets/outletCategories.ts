import type { Outlet } from '@shelfroute/core/records/outlet';

export const OUTLET_CATEGORIES = ['approved', 'pending', 'rejected', 'merged', 'archived'] as const;
export type OutletCategory = (typeof OUTLET_CATEGORIES)[number];

/** Returns the one list of the Outlets page that shows `outlet`. */
export function getOutletCategory(outlet: Outlet): OutletCategory {
  return outlet.is_archived && outlet.status !== 'merged' ? 'archived' : outlet.status;
}
