import { z } from 'zod';

import { centsSchema, idSchema, quantitySchema, regionSchema } from './fields';

/** Keeps an order or a stock count well below Firestore's 1 MiB document limit. */
export const MAX_LINE_COUNT = 1000;

export const productReferenceSchema = z.object({
  product_id: idSchema,
  name: z.string(),
  sku: z.string(),
});

/** The fields of a record that is sent in the batch that finishes its visit. `id` is the visit's id. */
export const visitAttachmentSchema = z.object({
  id: idSchema,
  org_id: idSchema,
  owner_id: idSchema,
  visit_id: idSchema,
  outlet_id: idSchema,
});

export const orderLineSchema = productReferenceSchema.extend({
  qty: quantitySchema,
  unit_price_cents: centsSchema,
});
export type OrderLine = z.infer<typeof orderLineSchema>;

const ORDER_STATUSES = ['draft', 'sent', 'exported', 'export_failed'] as const;

/** The document that the owner's phone writes, with status `sent`. */
const deviceOrderSchema = visitAttachmentSchema.extend({
  lines: z.array(orderLineSchema).min(1).max(MAX_LINE_COUNT),
  total_cents: centsSchema,
  status: z.enum(ORDER_STATUSES),
});
export type DeviceOrder = z.infer<typeof deviceOrderSchema>;

/** An order after the trigger has processed its visit. */
export const orderSchema = deviceOrderSchema.extend({
  region: regionSchema,
  /** Set with the approval of its visit. Only an approved order is exported. */
  is_approved: z.boolean(),
  /** Allocated once, at first export. */
  number: z.int().nullable(),
});
export type Order = z.infer<typeof orderSchema>;
