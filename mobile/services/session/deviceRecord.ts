import { v4 as createUuid } from 'uuid';

import { DEVICE_MIGRATIONS } from '../../database/migrations';
import { getSetting, setSetting } from '../../database/settings';
import { SqlDatabase } from '../../database/SqlDatabase';
import type { SqlDriver, SqlExecutor } from '../../types/sql';

async function writeDeviceDatabase<Result>(
  driver: SqlDriver,
  work: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const database = await SqlDatabase.open(driver, 'device.db', DEVICE_MIGRATIONS);
  try {
    return await database.write([], work);
  } finally {
    await database.close();
  }
}

export function getLastUserId(driver: SqlDriver): Promise<string | null> {
  return writeDeviceDatabase(driver, (sql) => getSetting(sql, 'signed_in_user_id'));
}

/**
 * Records who is signed in, and returns the id of this installation. A restart writes nothing, so
 * it also works on a full disk.
 */
export function registerUser(driver: SqlDriver, userId: string | null): Promise<string> {
  return writeDeviceDatabase(driver, async (sql) => {
    if ((await getSetting(sql, 'signed_in_user_id')) !== userId)
      await setSetting(sql, 'signed_in_user_id', userId);
    const storedId = await getSetting(sql, 'device_id');
    if (storedId) return storedId;
    const deviceId = createUuid();
    await setSetting(sql, 'device_id', deviceId);
    return deviceId;
  });
}
