import { z } from 'zod';

import {
  emailSchema,
  idSchema,
  instantSchema,
  localeSchema,
  nameSchema,
  regionSchema,
} from './fields';

export const ROLES = ['worker', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  /** Also the Firebase Authentication uid. */
  id: idSchema,
  org_id: idSchema,
  external_subject: z.string(),
  email: emailSchema,
  full_name: nameSchema,
  role: z.enum(ROLES),
  /** Null means all regions: always for an admin, optionally for a manager, never for a worker. */
  region: regionSchema.nullable(),
  locale: localeSchema,
  active: z.boolean(),
  /** Null until the invitation is used. */
  last_sign_in_at: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

/** The last sync report of one user on one phone. */
export const deviceSchema = z.object({
  /** `<owner_id>_<device_id>`. */
  id: idSchema,
  org_id: idSchema,
  owner_id: idSchema,
  device_id: idSchema,
  region: regionSchema,
  unsent_count: z.int().min(0),
  /** Server time of the report. */
  last_sync_at: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;
