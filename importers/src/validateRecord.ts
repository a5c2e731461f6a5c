import { isUndefined, omitBy } from 'es-toolkit';
import type { z } from 'zod';

import { InputError } from './errors';

/**
 * Checks `record` against `schema` and drops its undefined values. Throws the first fault, to which
 * `addContext` adds the column and the value.
 */
export function validateRecord<Schema extends z.ZodType>(
  schema: Schema,
  record: z.input<Schema> & object,
  addContext: (field: string, error: InputError) => InputError,
): z.output<Schema> {
  const result = schema.safeParse(omitBy(record, isUndefined));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const error =
    issue?.code === 'too_big'
      ? new InputError('too_long', { max_length: Number(issue.maximum) })
      : new InputError('invalid_value');
  throw addContext(String(issue?.path[0]), error);
}
