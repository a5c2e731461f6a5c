import { AppError } from '@shelfroute/core/errors';

/** SQLite, Android and iOS report a full disk only in the message. */
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

/** Converts a failure of SQLite or the file system into the AppError to show. */
export function toStorageError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const message = String(error);
  return new AppError(DISK_FULL_PATTERN.test(message) ? 'storage_full' : 'unexpected', message);
}
