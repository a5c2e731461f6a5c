import { AppError } from '@shelfroute/core/errors';
import {
  findRegion,
  getOutletImportKey,
  type ImportReport,
  type OutletImportRecord,
  outletImportRecordSchema,
} from '@shelfroute/core/records/import';
import type { Organisation } from '@shelfroute/core/records/organisation';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { User } from '@shelfroute/core/records/user';

import { createOutlet } from '../outlets/createOutlet';
import { assertCompletePosition } from '../outlets/outletAccess';
import { writeOutletChanges } from '../outlets/writeOutlets';
import { assertKnownRegion, hasAccess } from '../shared/access';
import { runImport } from './runImport';

interface OutletImportScope {
  organisation: Organisation;
  /** The region of a new outlet whose record names none. */
  defaultRegion: string;
  /** The importing manager, whose region limits the import; null for the integration. */
  caller: User | null;
}

function listStoredKeys({ external_code, status, name, address, lat, lon }: Outlet): string[] {
  const codeKeys = external_code ? [getOutletImportKey({ external_code })] : [];
  // Only an approved outlet is matched by name, so an import never overwrites a census proposal.
  const nameKeys = status === 'approved' ? [getOutletImportKey({ name, address, lat, lon })] : [];
  return [...codeKeys, ...nameKeys];
}

function getLookup({ external_code, address, name = '' }: OutletImportRecord) {
  if (external_code) return { field: 'external_code', value: external_code };
  return address ? { field: 'address', value: address } : { field: 'name', value: name };
}

function assertInScope({ caller }: OutletImportScope, outlet: Outlet): void {
  if (caller && !hasAccess(caller, outlet))
    throw new AppError('outlet_in_other_region', `outlet is outside the region ${caller.region}`);
}

function resolveRegion({ regions }: Organisation, name: string): string {
  const region = findRegion(regions, name);
  if (region) return region;
  throw new AppError('unknown_region', `organisation has no region "${name}"`, { region: name });
}

function mergeOutlet(
  scope: OutletImportScope,
  input: OutletImportRecord,
  stored: Outlet | undefined,
  id: string,
): Outlet {
  const { organisation, defaultRegion, caller } = scope;
  if (stored) assertInScope(scope, stored);
  // A merge is a manager's decision, which a source that still lists the duplicate must not undo.
  if (stored?.status === 'merged') return stored;

  const name = input.name ?? stored?.name ?? input.address;
  if (!name)
    throw new AppError('import_name_missing', 'name or address is required for a new outlet');
  const outlet = createOutlet({
    id,
    org_id: organisation.id,
    created_by: caller?.id ?? null,
    ...stored,
    ...input,
    name,
    region: input.region
      ? resolveRegion(organisation, input.region)
      : (stored?.region ?? defaultRegion),
  });
  assertCompletePosition(outlet);
  assertInScope(scope, outlet);
  return outlet;
}

/** Imports `OutletImportRecord`s as approved outlets. */
export async function importOutletRecords(
  scope: OutletImportScope,
  records: readonly unknown[],
): Promise<ImportReport> {
  assertKnownRegion(scope.organisation, scope.defaultRegion);
  return runImport(
    {
      orgId: scope.organisation.id,
      collectionName: 'outlets',
      schema: outletImportRecordSchema,
      getKey: getOutletImportKey,
      listStoredKeys,
      getLookup,
      merge: (input, stored, id) => mergeOutlet(scope, input, stored, id),
      write: writeOutletChanges,
    },
    records,
  );
}
