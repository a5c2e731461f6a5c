import type { Outlet } from '@shelfroute/core/records/outlet';
import { isEqual } from 'es-toolkit';
import { FieldPath, FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getReference } from '../shared/collections';

interface OutletChange {
  /** The outlet as this transaction read it; undefined for a new outlet. */
  before: Outlet | undefined;
  after: Outlet;
}

/** Whether the outlet stops matching a query that a phone or a regional manager listens to. */
function leavesRegionQuery(before: Outlet, after: Outlet): boolean {
  const losesApproval = before.status === 'approved' && after.status !== 'approved';
  return losesApproval || before.region !== after.region;
}

/**
 * Writes the outlets of one organisation that differ from their stored state, with the timestamps
 * for change cursors, and increments `outlets_version` of each region that an outlet leaves.
 */
export function writeOutletChanges(
  transaction: Transaction,
  changes: readonly OutletChange[],
): void {
  const orgIdsByLeftRegion = new Map<string, string>();
  for (const { before, after } of changes) {
    if (isEqual(before, after)) continue;
    const timestamp = FieldValue.serverTimestamp();
    const document = { ...after, updated_at: timestamp, details_updated_at: timestamp };
    transaction.set(getReference('outlets', after.id), document);
    if (before && leavesRegionQuery(before, after))
      orgIdsByLeftRegion.set(before.region, before.org_id);
  }
  for (const [region, orgId] of orgIdsByLeftRegion) {
    const versionPath = new FieldPath('outlets_version', region);
    transaction.update(getReference('organisations', orgId), versionPath, FieldValue.increment(1));
  }
}

/** Advances `last_visit_at`. It leaves `details_updated_at`, so that no phone reads the outlet. */
export function writeLastVisit(transaction: Transaction, outlet: Outlet, visitedAt: number): void {
  if (visitedAt <= (outlet.last_visit_at ?? 0)) return;
  const changes = { last_visit_at: visitedAt, updated_at: FieldValue.serverTimestamp() };
  transaction.update(getReference('outlets', outlet.id), changes);
}
