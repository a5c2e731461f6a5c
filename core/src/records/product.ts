import { z } from 'zod';

import { centsSchema, idSchema, nameSchema, optionalNameSchema } from './fields';

/** The stored document also has `updated_at`, a server timestamp for change cursors. */
export const productSchema = z.object({
  id: idSchema,
  org_id: idSchema,
  external_code: optionalNameSchema,
  sku: optionalNameSchema,
  /** Empty when the product has none. */
  barcode: z.string().trim().max(80),
  name: nameSchema,
  /** Null until a price is known. Such a product can be counted but not ordered. */
  price_cents: centsSchema.nullable(),
  unit: z.string().trim().max(40),
  active: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;
