import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  optionalNameSchema,
  regionSchema,
  textSchema,
} from './fields';

export const OUTLET_TYPES = ['shop', 'kiosk', 'supermarket', 'pharmacy', 'other'] as const;
export type OutletType = (typeof OUTLET_TYPES)[number];
const OUTLET_STATUSES = ['pending', 'approved', 'rejected', 'merged'] as const;

/** The fields that a worker enters on the New outlet form. */
export const outletDetailsSchema = z.object({
  name: nameSchema,
  type: z.enum(OUTLET_TYPES),
  address: optionalNameSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  contact_name: optionalNameSchema.nullable(),
  notes: textSchema,
});
export type OutletDetails = z.infer<typeof outletDetailsSchema>;

/** The document that a phone creates during a census. A trigger adds the remaining fields. */
export const censusOutletSchema = outletDetailsSchema.extend({
  id: idSchema,
  org_id: idSchema,
  owner_id: idSchema,
  created_by: idSchema,
  status: z.literal('pending'),
  facade_media_id: idSchema,
  created_at: instantSchema,
});
export type CensusOutlet = z.infer<typeof censusOutletSchema>;

/**
 * The stored document also has server timestamps for change cursors: every write sets `updated_at`,
 * and every write but a visit's sets `details_updated_at`.
 */
export const outletSchema = censusOutletSchema.extend({
  /** The census worker; null for an outlet from the panel or an import. */
  owner_id: idSchema.nullable(),
  /** Null for an outlet from the integration. */
  created_by: idSchema.nullable(),
  status: z.enum(OUTLET_STATUSES),
  facade_media_id: idSchema.nullable(),
  region: regionSchema,
  is_archived: z.boolean(),
  merged_into: idSchema.nullable(),
  /** Every outlet merged into this one, transitively. History is the visits to any of them. */
  merged_outlet_ids: z.array(idSchema),
  /** The manager's reason for a rejection. */
  review_comment: textSchema.nullable(),
  external_code: optionalNameSchema.nullable(),
  legal_name: optionalNameSchema.nullable(),
  /** Taxpayer number (INN). */
  tax_number: optionalNameSchema.nullable(),
  /** Tax registration code (KPP). */
  tax_registration_code: optionalNameSchema.nullable(),
  last_visit_at: instantSchema.nullable(),
});
export type Outlet = z.infer<typeof outletSchema>;

/** The initial values of the fields that only the server writes. */
export const NEW_OUTLET_FIELDS = {
  is_archived: false,
  merged_into: null,
  merged_outlet_ids: [],
  review_comment: null,
  external_code: null,
  legal_name: null,
  tax_number: null,
  tax_registration_code: null,
  last_visit_at: null,
} satisfies Partial<Outlet>;
