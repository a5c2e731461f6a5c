import pLimit from 'p-limit';

import type { Unsubscribe } from '../types/dataDependencies';
import type { SqlConnection, SqlDriver, SqlExecutor } from '../types/sql';
import { toStorageError } from './storageErrors';

/** What a write changed. `draft` is an edit inside an open visit; `visits` is anything larger. */
export type Topic =
  | 'account'
  | 'cursors'
  | 'tasks'
  | 'templates'
  | 'products'
  | 'outlets'
  | 'visits'
  | 'draft'
  | 'census'
  | 'queue';

type Work<Result> = (sql: SqlExecutor) => Promise<Result>;

/** At the default `wal_autocheckpoint` of 1,000, a catalogue download checkpoints at most commits. */
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA wal_autocheckpoint = 4000;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
`;

/**
 * Runs reads and writes one at a time, in call order. No statement can therefore join another
 * caller's transaction, and a read sees every write that was requested before it.
 */
export class SqlDatabase {
  private readonly runExclusively = pLimit(1);
  private readonly listeners = new Set<(topics: readonly Topic[]) => void>();

  private constructor(private readonly connection: SqlConnection) {}

  /** Opens `fileName` and applies those `migrations` that it does not have yet. */
  static async open(driver: SqlDriver, fileName: string, migrations: readonly string[]) {
    const connection = await driver.open(fileName);
    const database = new SqlDatabase(connection);
    try {
      await connection.execute(CONNECTION_SETTINGS);
      await database.write([], async (sql) => {
        const [row] = await sql.getAll<{ user_version: number }>('PRAGMA user_version');
        const pendingMigrations = migrations.slice(row?.user_version);
        if (pendingMigrations.length === 0) return;
        await sql.execute(pendingMigrations.join('\n'));
        await sql.execute(`PRAGMA user_version = ${migrations.length}`);
      });
      return database;
    } catch (error) {
      await connection.close();
      throw toStorageError(error);
    }
  }

  read<Result>(work: Work<Result>): Promise<Result> {
    return this.runExclusively(() => work(this.connection));
  }

  /** Runs `work` in a transaction, then reports `topics` to subscribers. Rejects with an AppError. */
  async write<Result>(topics: readonly Topic[], work: Work<Result>): Promise<Result> {
    const result = await this.runExclusively(() => this.runTransaction(work));
    this.listeners.forEach((listener) => listener(topics));
    return result;
  }

  subscribe(listener: (topics: readonly Topic[]) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Closes the file once the work requested so far has run. */
  close(): Promise<void> {
    this.listeners.clear();
    return this.runExclusively(() => this.connection.close());
  }

  private async runTransaction<Result>(work: Work<Result>): Promise<Result> {
    try {
      await this.connection.execute('BEGIN IMMEDIATE');
      const result = await work(this.connection);
      await this.connection.execute('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back and this fails.
      await this.connection.execute('ROLLBACK').catch(() => undefined);
      throw toStorageError(error);
    }
  }
}
