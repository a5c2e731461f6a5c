import type { ErrorParameters } from '../errors';
import { MINUTE_MS } from '../days';

export const IMPORT_SUBJECTS = ['products', 'outlets'] as const;
export type ImportSubject = (typeof IMPORT_SUBJECTS)[number];
export const EXPORT_SUBJECTS = ['orders', 'visits'] as const;
export type ExportSubject = (typeof EXPORT_SUBJECTS)[number];

export const MAX_STORED_ERROR_COUNT = 100;
/** Longer than the function that executes a run can live. */
export const RUN_TIMEOUT_MS = 10 * MINUTE_MS;

/** An error as data, which the panel translates. */
export interface RunError {
  /** `file` codes are those of the file readers; `app` codes are those of AppError. */
  origin: 'file' | 'app';
  code: string;
  parameters: ErrorParameters;
}

export interface RecordError extends RunError {
  /** The name, code or number of the record, where known. */
  label: string | null;
  /** The row of a table, or the line of an XML file. */
  row_number: number | null;
}

/** The import of one file or listing, or one attempt to deliver an export batch. */
export interface IntegrationRun {
  id: string;
  org_id: string;
  direction: 'import' | 'export';
  subject: ImportSubject | ExportSubject;
  file_name: string | null;
  batch_id: string | null;
  started_at: number;
  finished_at: number | null;
  /** The number of records that were accepted or delivered. */
  records: number;
  created_count: number;
  updated_count: number;
  /** The first `MAX_STORED_ERROR_COUNT` of `error_count`. */
  errors: RecordError[];
  error_count: number;
  /** What stopped the whole run. */
  failure: RunError | null;
}

export type RunStatus = 'running' | 'interrupted' | 'failed' | 'partial' | 'succeeded';

export function getRunStatus(run: IntegrationRun, now: number): RunStatus {
  if (run.finished_at === null)
    return now - run.started_at > RUN_TIMEOUT_MS ? 'interrupted' : 'running';
  if (run.failure) return 'failed';
  return run.error_count > 0 ? 'partial' : 'succeeded';
}
