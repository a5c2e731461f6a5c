import { z } from 'zod';

import { idSchema, instantSchema, nameSchema, regionSchema } from './fields';

const INTEGRATION_MODES = ['none', 'file', 'api'] as const;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().refine(isTimeZone, 'must be an IANA time zone name');

export const organisationSchema = z.object({
  id: idSchema,
  org_id: idSchema,
  name: nameSchema,
  integration_mode: z.enum(INTEGRATION_MODES),
  time_zone: timeZoneSchema,
  /** ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  /** Named regions. `UNASSIGNED_REGION` always exists and is not listed. */
  regions: z.array(regionSchema).max(200),
  /** Per region, incremented when an outlet leaves it, which a change cursor cannot observe. */
  outlets_version: z.record(z.string(), z.int()),
  created_at: instantSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;
