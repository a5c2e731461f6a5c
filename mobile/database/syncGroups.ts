import type { MediaKind } from '@shelfroute/core/records/media';

import type { SyncItem } from '../types/records';
import type { SqlExecutor } from '../types/sql';
import { BLOCKED_ITEM_IDS } from './blockedItems';

export interface SyncEntry extends SyncItem {
  media_kind: MediaKind | null;
  size_bytes: number | null;
  /** Whether this is a visit that has only been started. */
  is_visit_open: boolean;
  /** Whether the server refused this item or one that it depends on. */
  is_blocked: boolean;
}

/** A visit or a census outlet, followed by its files. */
export interface SyncGroup {
  id: string;
  outletName: string;
  isCensus: boolean;
  queuedAt: number;
  entries: SyncEntry[];
}

interface EntryRow extends Omit<SyncEntry, 'is_visit_open' | 'is_blocked'> {
  is_visit_open: number;
  is_blocked: number;
  group_id: string;
  outlet_name: string;
  is_census: number;
}

const SELECT_ENTRIES = `
  WITH items AS (
    SELECT *, rowid AS position, iif(entity = 'media', depends_on_id, id) AS group_id FROM sync_items
  )
  SELECT items.*,
    media_items.record ->> 'kind' AS media_kind,
    media_items.record ->> 'size_bytes' AS size_bytes,
    entity = 'visit' AND visits.finished_at IS NULL AS is_visit_open,
    items.id IN ${BLOCKED_ITEM_IDS} AS is_blocked,
    coalesce(visits.record ->> 'outlet_name', outlets.record ->> 'name', '') AS outlet_name,
    visits.id IS NULL AS is_census
  FROM items
    LEFT JOIN media_items ON media_items.id = items.id
    LEFT JOIN visits ON visits.id = group_id
    LEFT JOIN outlets ON outlets.id = group_id
  WHERE group_id IN (SELECT group_id FROM items WHERE state != 'sent' OR sent_at >= ?)
  ORDER BY priority, position`;

function hasUnsentEntry(group: SyncGroup): boolean {
  return group.entries.some((entry) => entry.state !== 'sent');
}

/** Returns the groups with unsent items, then those sent since `sentSince`; newest first in each. */
export async function listSyncGroups(sql: SqlExecutor, sentSince: number): Promise<SyncGroup[]> {
  const rows = await sql.getAll<EntryRow>(SELECT_ENTRIES, [sentSince]);
  const groupsById = new Map<string, SyncGroup>();
  for (const { group_id, outlet_name, is_census, ...entry } of rows) {
    const group = groupsById.get(group_id) ?? {
      id: group_id,
      outletName: outlet_name,
      isCensus: is_census === 1,
      queuedAt: entry.queued_at,
      entries: [],
    };
    group.entries.push({
      ...entry,
      is_visit_open: entry.is_visit_open === 1,
      is_blocked: entry.is_blocked === 1,
    });
    groupsById.set(group_id, group);
  }
  return [...groupsById.values()].sort(
    (first, second) =>
      Number(hasUnsentEntry(second)) - Number(hasUnsentEntry(first)) ||
      second.queuedAt - first.queuedAt,
  );
}
