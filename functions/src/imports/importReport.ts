import { AppError } from '@shelfroute/core/errors';
import type { ImportReport } from '@shelfroute/core/records/import';

export function createEmptyReport(): ImportReport {
  return { created_count: 0, updated_count: 0, unchanged_count: 0, errors: [] };
}

/** Runs `handleRecord`, and adds an AppError that it throws to `report` as the error of `index`. */
export function reportFailure(report: ImportReport, index: number, handleRecord: () => void): void {
  try {
    handleRecord();
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const { code, parameters, message } = error;
    report.errors.push({ index, code, parameters, message });
  }
}
