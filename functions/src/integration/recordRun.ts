import { randomUUID } from 'node:crypto';

import { AppError } from '@shelfroute/core/errors';
import {
  type IntegrationRun,
  MAX_STORED_ERROR_COUNT,
  type RunError,
} from '@shelfroute/core/records/integrationRun';
import * as logger from 'firebase-functions/logger';

import { getReference } from '../shared/collections';

type RunFields = Pick<IntegrationRun, 'org_id' | 'direction' | 'subject'> &
  Partial<Pick<IntegrationRun, 'id' | 'file_name' | 'batch_id' | 'started_at'>>;

export type RunResult = Partial<
  Pick<IntegrationRun, 'records' | 'created_count' | 'updated_count' | 'errors' | 'failure'>
>;

/** Logs an error that is not an AppError, whose details no user sees. */
export function toRunError(error: unknown): RunError {
  if (error instanceof AppError)
    return { origin: 'app', code: error.code, parameters: error.parameters };
  logger.error('integration run failed', error);
  return { origin: 'app', code: 'unexpected', parameters: {} };
}

/** Stores a run before and after `execute`. An error that it throws becomes the run's `failure`. */
export async function recordRun(
  fields: RunFields,
  execute: () => Promise<RunResult>,
): Promise<IntegrationRun> {
  const startedRun: IntegrationRun = {
    id: randomUUID(),
    file_name: null,
    batch_id: null,
    started_at: Date.now(),
    finished_at: null,
    records: 0,
    created_count: 0,
    updated_count: 0,
    errors: [],
    error_count: 0,
    failure: null,
    ...fields,
  };
  const reference = getReference('integrationRuns', startedRun.id);
  await reference.set(startedRun);
  const { errors = [], ...result } = await execute().catch((error: unknown): RunResult => ({
    failure: toRunError(error),
  }));
  const run = {
    ...startedRun,
    ...result,
    errors: errors.slice(0, MAX_STORED_ERROR_COUNT),
    error_count: errors.length,
    finished_at: Date.now(),
  };
  await reference.set(run);
  return run;
}
