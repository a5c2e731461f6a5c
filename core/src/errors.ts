import type errorMessages from './locales/en/errors.json';

/** Every error that a user can cause or meet. Its message is `errors:<code>` in each locale. */
export type ErrorCode = keyof typeof errorMessages;
export type ErrorParameters = Record<string, string | number>;

/** An error with a translated message. It crosses a callable as the `details` of an HttpsError. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

/** Returns the i18next key and interpolation values of the message to show for `error`. */
export function getErrorTranslation(error: unknown): [`errors:${ErrorCode}`, ErrorParameters] {
  return [`errors:${getErrorCode(error)}`, error instanceof AppError ? error.parameters : {}];
}
