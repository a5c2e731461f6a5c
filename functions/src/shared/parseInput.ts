import { AppError } from '@shelfroute/core/errors';
import type { z } from 'zod';

/** Throws `invalid_request` with the first invalid field, or `inputName` if the whole is invalid. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || inputName;
  throw new AppError('invalid_request', `${field}: ${issue?.message}`, { field });
}
