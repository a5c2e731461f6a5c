import { z } from 'zod';

import type { ErrorCode } from '../errors';
import { toSearchText } from '../search';
import { UNASSIGNED_REGION } from './fields';
import { outletSchema } from './outlet';
import { productSchema } from './product';

// In an import record, an absent field leaves the stored value unchanged.

export const productImportRecordSchema = productSchema.omit({ id: true, org_id: true }).partial();
export type ProductImportRecord = z.infer<typeof productImportRecordSchema>;

export const outletImportRecordSchema = outletSchema
  .pick({
    external_code: true,
    name: true,
    type: true,
    address: true,
    lat: true,
    lon: true,
    region: true,
    contact_name: true,
    notes: true,
    legal_name: true,
    tax_number: true,
    tax_registration_code: true,
  })
  .partial();
export type OutletImportRecord = z.infer<typeof outletImportRecordSchema>;

const importRecordErrorSchema = z.object({
  /** The position of the record in the input. */
  index: z.int(),
  code: z.custom<ErrorCode>(),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
  /** Technical English, for logs and operators. */
  message: z.string(),
});

export const importReportSchema = z.object({
  created_count: z.int(),
  updated_count: z.int(),
  unchanged_count: z.int(),
  errors: z.array(importRecordErrorSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export function combineImportReports(reports: readonly ImportReport[]): ImportReport {
  return {
    created_count: reports.reduce((sum, report) => sum + report.created_count, 0),
    updated_count: reports.reduce((sum, report) => sum + report.updated_count, 0),
    unchanged_count: reports.reduce((sum, report) => sum + report.unchanged_count, 0),
    errors: reports.flatMap((report) => report.errors),
  };
}

/** Returns what identifies a product across imports: its code, else its SKU, else barcode and name. */
export function getProductImportKey(record: ProductImportRecord): string {
  const { external_code, sku, barcode = '', name = '' } = record;
  if (external_code) return `code:${external_code}`;
  return sku ? `sku:${sku}` : `name:${name}\n${barcode}`;
}

/** Returns what identifies an outlet across imports: its code, else its name and location. */
export function getOutletImportKey(record: OutletImportRecord): string {
  const { external_code, name, address, lat, lon } = record;
  if (external_code) return `code:${external_code}`;
  const location = address || `${lat ?? ''},${lon ?? ''}`;
  return `location:${location}\n${name ?? address ?? ''}`;
}

/** Returns the region of `regions` that `name` spells, in any letter case. */
export function findRegion(regions: readonly string[], name: string): string | undefined {
  const candidates = [...regions, UNASSIGNED_REGION];
  if (candidates.includes(name)) return name;
  return candidates.find((region) => toSearchText(region) === toSearchText(name));
}
