import type { ChangeCursor } from '@shelfroute/core/records/catalogue';
import type { Locale } from '@shelfroute/core/records/fields';
import type { Organisation } from '@shelfroute/core/records/organisation';
import type { User } from '@shelfroute/core/records/user';

import type { CensusDraft } from '../types/records';
import type { SqlExecutor } from '../types/sql';
import { selectRecord, upsertRows } from './rows';

interface DeviceSettings {
  device_id: string;
  signed_in_user_id: string;
}

interface UserSettings {
  user: User;
  organisation: Organisation;
  /** A language choice that the server does not have yet. */
  pending_locale: Locale;
  last_sync_at: number;
  census_draft: CensusDraft;
  /** The latest discarded visits, whose start can have reached the server unacknowledged. */
  discarded_visit_ids: string[];
  has_tasks: true;
  products_cursor: ChangeCursor;
  own_outlets_cursor: ChangeCursor;
  /** The cursor is valid only for the region and outlets version that `scope` encodes. */
  region_outlets_cursor: { scope: string; cursor: ChangeCursor };
  last_visits_cursor: ChangeCursor;
  received_at_cursor: number;
  reviewed_at_cursor: number;
}

type Settings = DeviceSettings & UserSettings;

export function getSetting<Key extends keyof Settings>(sql: SqlExecutor, key: Key) {
  return selectRecord<Settings[Key]>(sql, 'SELECT record FROM settings WHERE key = ?', [key]);
}

export function setSetting<Key extends keyof Settings>(
  sql: SqlExecutor,
  key: Key,
  value: Settings[Key] | null,
): Promise<void> {
  return upsertRows(sql, 'settings', [{ key, record: JSON.stringify(value) }]);
}
