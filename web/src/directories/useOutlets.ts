import type { Outlet } from '@shelfroute/core/records/outlet';

import { type Directory, useDirectory } from './directoryContext';

/** Returns the outlets of every status that the user manages, live and sorted by name. */
export function useOutlets({ isEnabled = true } = {}): Directory<Outlet> {
  return useDirectory((stores) => stores.outlets, isEnabled);
}

export function isActiveOutlet(outlet: Outlet): boolean {
  return outlet.status === 'approved' && !outlet.is_archived;
}
