import { AppError, type ErrorCode, type ErrorParameters } from '@shelfroute/core/errors';
import { FirebaseError } from 'firebase/app';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'unreachable',
  'auth/user-disabled': 'forbidden',
  'functions/deadline-exceeded': 'timeout',
  // The SDK reports a failed fetch as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'forbidden',
  'deadline-exceeded': 'timeout',
  unauthenticated: 'unauthenticated',
  unavailable: 'unreachable',
  // Firestore Lite reports a failed fetch as `unknown`.
  unknown: 'unreachable',
};

type CallableError = FirebaseError & { details?: { code: ErrorCode; parameters: ErrorParameters } };

/** Converts an error of the Firebase SDK into the AppError that has a message for the user. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) return new AppError('unexpected', String(error));
  const { details } = error as CallableError;
  const code = details?.code ?? ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? 'unexpected';
  return new AppError(code, error.message, details?.parameters);
}
