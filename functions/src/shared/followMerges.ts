import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Transaction } from 'firebase-admin/firestore';

import { requireRecord } from './collections';

/** Returns the outlet that `outlet` was merged into, transitively, or `outlet` itself. */
export async function followMerges(outlet: Outlet, transaction?: Transaction): Promise<Outlet> {
  if (!outlet.merged_into) return outlet;
  return followMerges(await requireRecord('outlets', outlet.merged_into, transaction), transaction);
}
