import type { SqlDatabase } from '../database/SqlDatabase';
import type { AppDispatch } from '../store/store';
import type { DataDependencies } from '../types/dataDependencies';

/** What a service needs to act for the signed-in user. */
export interface UserContext extends DataDependencies {
  database: SqlDatabase;
  dispatch: AppDispatch;
  userId: string;
  orgId: string;
  deviceId: string;
}
