import type { ErrorParameters } from '@shelfroute/core/errors';
import type { Locale } from '@shelfroute/core/records/fields';

import en from './locales/en.json';
import ru from './locales/ru.json';

export type ReadErrorCode = keyof typeof en.errors;

/** A fault in a file, as plain data that can be stored or passed between threads. */
export interface ReadError {
  /** The row as a spreadsheet numbers it, from 1; null for a fault of the whole file. */
  rowNumber: number | null;
  code: ReadErrorCode;
  parameters: ErrorParameters;
}

/** Aborts the reading of a cell, a row or a file. Readers catch it and return a `ReadError`. */
export class InputError extends Error {
  constructor(
    readonly code: ReadErrorCode,
    readonly parameters: ErrorParameters = {},
  ) {
    super(`${code}: ${JSON.stringify(parameters)}`);
    this.name = 'InputError';
  }
}

const MAX_QUOTED_VALUE_LENGTH = 60;
const MESSAGES_BY_LOCALE: Record<Locale, typeof en> = { en, ru };

/** Shortens `value` for quoting in a message. */
export function truncateValue(value: string | number): string {
  const text = String(value);
  return text.length > MAX_QUOTED_VALUE_LENGTH
    ? `${text.slice(0, MAX_QUOTED_VALUE_LENGTH)}…`
    : text;
}

/** Converts an InputError to a ReadError. Rethrows any other error. */
export function toReadError(error: unknown, rowNumber: number | null): ReadError {
  if (!(error instanceof InputError)) throw error;
  return { rowNumber, code: error.code, parameters: error.parameters };
}

function interpolateMessage(message: string, parameters: ErrorParameters): string {
  return message.replace(/{{(\w+)}}/g, (_, name: string) => String(parameters[name]));
}

/** Returns the cause and the fix, for a caller that shows the row number separately. */
export function formatErrorCause({ code, parameters }: ReadError, locale: Locale): string {
  return interpolateMessage(MESSAGES_BY_LOCALE[locale].errors[code], parameters);
}

export function formatReadError(error: ReadError, locale: Locale): string {
  const cause = formatErrorCause(error, locale);
  if (error.rowNumber === null) return cause;
  return interpolateMessage(MESSAGES_BY_LOCALE[locale].rowError, { row: error.rowNumber, cause });
}
