import { expoSqlDriver } from '@shelfroute/mobile/adapters/expoSqlDriver';
import type { SqlDriver } from '@shelfroute/mobile/types/sql';

import { getPreviewState } from './previewState';

/** The app needs these reads to open the account and to change its language. */
const STARTUP_QUERY_PATTERN = /PRAGMA|FROM settings/;

/** The real driver, whose reads stall or fail as the preview state's `database` says. */
export const switchableSqlDriver: SqlDriver = {
  ...expoSqlDriver,
  async open(fileName) {
    const connection = await expoSqlDriver.open(fileName);
    return {
      ...connection,
      async getAll(query, parameters) {
        const mode = STARTUP_QUERY_PATTERN.test(query) ? 'normal' : getPreviewState().database;
        if (mode === 'failing') throw new Error('The preview database is set to failing');
        return mode === 'stalled' ? new Promise(() => {}) : connection.getAll(query, parameters);
      },
    };
  },
};
