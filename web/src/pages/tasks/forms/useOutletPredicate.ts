import { canVisitOutlet } from '@shelfroute/core/assignment';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useCallback } from 'react';

/** Returns the test for outlets that `workerId` can be sent to. With no worker, those are the approved ones. */
export function useOutletPredicate(workerId: string | null) {
  return useCallback((outlet: Outlet) => canVisitOutlet(outlet, workerId ?? ''), [workerId]);
}
