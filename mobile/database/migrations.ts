// Append only: a database records in `user_version` how many of its migrations it has applied.
// A `record` column holds the whole record as JSON; the other columns exist to be queried.

const CREATE_SETTINGS = 'CREATE TABLE settings (key TEXT PRIMARY KEY, record TEXT NOT NULL);';

/** The database that all users of the phone share. */
export const DEVICE_MIGRATIONS = [CREATE_SETTINGS];

/** The database of one user. */
export const USER_MIGRATIONS = [
  `
  ${CREATE_SETTINGS}

  CREATE TABLE tasks (
    id TEXT PRIMARY KEY,
    origin TEXT NOT NULL,
    due_from INTEGER NOT NULL,
    due_to INTEGER NOT NULL,
    is_removed INTEGER NOT NULL,
    record TEXT NOT NULL
  );

  CREATE TABLE templates (id TEXT PRIMARY KEY, is_offered INTEGER NOT NULL, record TEXT NOT NULL);

  CREATE TABLE products (
    id TEXT PRIMARY KEY,
    sku TEXT NOT NULL,
    barcode TEXT NOT NULL,
    name TEXT NOT NULL,
    price_cents INTEGER,
    unit TEXT NOT NULL,
    active INTEGER NOT NULL,
    barcode_key TEXT NOT NULL,
    search_text TEXT NOT NULL
  );
  CREATE INDEX products_by_barcode ON products (barcode_key);
  CREATE INDEX products_by_search_text ON products (search_text) WHERE active;

  CREATE TABLE outlets (
    id TEXT PRIMARY KEY,
    owner_id TEXT,
    is_listed INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    search_text TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX outlets_by_search_text ON outlets (search_text) WHERE is_listed;
  CREATE INDEX outlets_by_position ON outlets (lat, lon) WHERE is_listed;

  CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    task_id TEXT NOT NULL,
    outlet_id TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    finished_at INTEGER,
    review TEXT,
    record TEXT NOT NULL
  );
  CREATE INDEX visits_by_task ON visits (task_id, sequence);
  CREATE INDEX visits_by_outlet ON visits (outlet_id);
  CREATE INDEX visits_by_finish ON visits (finished_at);

  CREATE TABLE media_items (id TEXT PRIMARY KEY, task_id TEXT, record TEXT NOT NULL);

  CREATE TABLE sync_items (
    id TEXT PRIMARY KEY,
    entity TEXT NOT NULL,
    revision INTEGER NOT NULL,
    depends_on_id TEXT,
    priority INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending',
    attempt INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    next_attempt_at INTEGER DEFAULT 0,
    queued_at INTEGER NOT NULL,
    sent_at INTEGER
  );
  CREATE INDEX unsent_sync_items ON sync_items (priority, queued_at) WHERE state != 'sent';
  `,
  'ALTER TABLE sync_items ADD COLUMN is_dismissed INTEGER NOT NULL DEFAULT 0;',
];
