import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '../types/sql';

export const expoSqlDriver: SqlDriver = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      run: async (sql, parameters = []) => void (await database.runAsync(sql, parameters)),
      getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      execute: (script) => database.execAsync(script),
      close: () => database.closeAsync(),
    };
  },
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
