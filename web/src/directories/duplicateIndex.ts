import { DUPLICATE_RADIUS_M, findPossibleDuplicates } from '@shelfroute/core/duplicates';
import { offsetCoordinates, toCoordinates } from '@shelfroute/core/geo';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { sortedIndexBy, sortedLastIndexBy } from 'es-toolkit/compat';

export type PossibleDuplicate = ReturnType<typeof findPossibleDuplicates<Outlet>>[number];

/**
 * Returns the possible duplicates of pending outlets, by the pending outlet id. Each is
 * compared only with the outlets in its band of latitude, so a large census stays fast.
 */
export function indexPossibleDuplicates(
  outlets: readonly Outlet[],
): Map<string, PossibleDuplicate[]> {
  const locatedOutlets = outlets
    .flatMap((outlet) => {
      const position = toCoordinates(outlet.lat, outlet.lon);
      return position && !outlet.is_archived ? [{ ...position, outlet }] : [];
    })
    .sort((first, second) => first.lat - second.lat);

  const duplicatesById = new Map<string, PossibleDuplicate[]>();
  for (const located of locatedOutlets) {
    if (located.outlet.status !== 'pending') continue;
    const band = locatedOutlets.slice(
      sortedIndexBy(locatedOutlets, offsetCoordinates(located, -DUPLICATE_RADIUS_M, 0), 'lat'),
      sortedLastIndexBy(locatedOutlets, offsetCoordinates(located, DUPLICATE_RADIUS_M, 0), 'lat'),
    );
    const duplicates = findPossibleDuplicates(
      located.outlet,
      band.map(({ outlet }) => outlet),
    );
    if (duplicates.length > 0) duplicatesById.set(located.outlet.id, duplicates);
  }
  return duplicatesById;
}
