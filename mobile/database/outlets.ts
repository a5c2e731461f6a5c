import {
  type Coordinates,
  getDistanceM,
  offsetCoordinates,
  toCoordinates,
} from '@shelfroute/core/geo';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { getSearchTerms, toSearchText } from '@shelfroute/core/search';

import type { NearbyOutlet } from '../types/records';
import type { SqlExecutor, SqlValue } from '../types/sql';
import { getSearchConditions, selectRecord, upsertRows } from './rows';

export const OUTLET_PAGE_SIZE = 100;
export const NEARBY_RADIUS_M = 3000;
const MAX_NEARBY_OUTLET_COUNT = 100;

/** `last_visit_at` also reflects the worker's own visits that the server has not processed. */
async function selectOutlets(sql: SqlExecutor, clauses: string, parameters: SqlValue[]) {
  const rows = await sql.getAll<{ record: string; own_visit_at: number | null }>(
    `SELECT record,
       (SELECT max(finished_at) FROM visits WHERE outlet_id = outlets.id AND review IS NULL)
         AS own_visit_at
     FROM outlets WHERE ${clauses}`,
    parameters,
  );
  return rows.map(({ record, own_visit_at }): Outlet => {
    const outlet = JSON.parse(record) as Outlet;
    return { ...outlet, last_visit_at: own_visit_at ?? outlet.last_visit_at };
  });
}

export function saveOutlets(sql: SqlExecutor, outlets: readonly Outlet[]): Promise<void> {
  const rows = outlets.map((outlet) => ({
    id: outlet.id,
    owner_id: outlet.owner_id,
    is_listed: !outlet.is_archived,
    lat: outlet.lat,
    lon: outlet.lon,
    search_text: toSearchText(outlet.name, outlet.address, outlet.external_code),
    record: JSON.stringify(outlet),
  }));
  return upsertRows(sql, 'outlets', rows);
}

/** Stores each instant as the `last_visit_at` of its outlet, unless the outlet has a later one. */
export async function advanceLastVisits(
  sql: SqlExecutor,
  instantsByOutletId: Record<string, number>,
): Promise<void> {
  await sql.run(
    `UPDATE outlets SET record = json_set(record, '$.last_visit_at', visit.value)
     FROM json_each(?) AS visit
     WHERE outlets.id = visit.key AND coalesce(record ->> 'last_visit_at', 0) < visit.value`,
    [JSON.stringify(instantsByOutletId)],
  );
}

export async function deleteOutletsNotOwnedBy(sql: SqlExecutor, ownerId: string): Promise<void> {
  await sql.run('DELETE FROM outlets WHERE owner_id IS NOT ?', [ownerId]);
}

export function getOutletRecord(sql: SqlExecutor, outletId: string) {
  return selectRecord<Outlet>(sql, 'SELECT record FROM outlets WHERE id = ?', [outletId]);
}

export async function getOutlet(sql: SqlExecutor, outletId: string): Promise<Outlet | null> {
  const [outlet] = await selectOutlets(sql, 'id = ?', [outletId]);
  return outlet ?? null;
}

/** Returns one page, by name, of the outlets that contain every word of `text`. */
export function searchOutlets(sql: SqlExecutor, text: string, pageIndex = 0): Promise<Outlet[]> {
  const terms = getSearchTerms(text);
  return selectOutlets(
    sql,
    `is_listed ${getSearchConditions(terms)} ORDER BY search_text LIMIT ? OFFSET ?`,
    [...terms, OUTLET_PAGE_SIZE, pageIndex * OUTLET_PAGE_SIZE],
  );
}

/** Returns the outlets that `ownerId` added by census, latest first. */
export function listOwnOutlets(sql: SqlExecutor, ownerId: string): Promise<Outlet[]> {
  return selectOutlets(sql, `owner_id = ? ORDER BY record ->> 'created_at' DESC`, [ownerId]);
}

/** Returns the nearest approved or pending outlets within `NEARBY_RADIUS_M`, nearest first. */
export async function listNearbyOutlets(sql: SqlExecutor, origin: Coordinates) {
  const corner = offsetCoordinates(origin, NEARBY_RADIUS_M, NEARBY_RADIUS_M);
  const outlets = await selectOutlets(
    sql,
    `is_listed AND lat BETWEEN ?1 - ?3 AND ?1 + ?3 AND lon BETWEEN ?2 - ?4 AND ?2 + ?4
       AND record ->> 'status' IN ('approved', 'pending')
     ORDER BY (lat - ?1) * (lat - ?1) / (?3 * ?3) + (lon - ?2) * (lon - ?2) / (?4 * ?4)
     LIMIT ${MAX_NEARBY_OUTLET_COUNT}`,
    [origin.lat, origin.lon, corner.lat - origin.lat, corner.lon - origin.lon],
  );
  return outlets.flatMap((outlet): NearbyOutlet[] => {
    const position = toCoordinates(outlet.lat, outlet.lon);
    const distanceM = position ? getDistanceM(origin, position) : Infinity;
    return distanceM <= NEARBY_RADIUS_M ? [{ ...outlet, distance_m: distanceM }] : [];
  });
}
