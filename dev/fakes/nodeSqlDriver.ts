import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { SqlDriver, SqlValue } from '@shelfroute/mobile/types/sql';
import sqlite from 'node-sqlite3-wasm';

/** Real SQLite files in `directory`, for tests and benchmarks. */
export function createNodeSqlDriver(directory: string): SqlDriver {
  return {
    async open(fileName) {
      const database = new sqlite.Database(join(directory, fileName));
      // This build supports WAL only without shared memory.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return {
        run: async (sql, parameters) => void database.run(sql, parameters),
        getAll: async <Row>(sql: string, parameters?: SqlValue[]) =>
          database.all(sql, parameters) as Row[],
        execute: async (script) => database.exec(script),
        close: async () => database.close(),
      };
    },
    delete: (fileName) => rm(join(directory, fileName)),
  };
}
