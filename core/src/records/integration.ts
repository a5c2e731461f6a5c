import { z } from 'zod';

import { regionSchema, UNASSIGNED_REGION } from './fields';
import type { ExportSubject, RunError } from './integrationRun';
import type { Organisation } from './organisation';

export const TRANSPORTS = ['one_c', 'json_api', 'files', 'none'] as const;
export type Transport = (typeof TRANSPORTS)[number];

export const MODES_BY_TRANSPORT: Record<Transport, Organisation['integration_mode']> = {
  one_c: 'api',
  json_api: 'api',
  files: 'file',
  none: 'none',
};

/** `commerceml` applies to orders only; visits are then written as JSON. */
export const EXPORT_FORMATS = ['json', 'csv', 'csv_semicolon', 'commerceml'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MAX_XML_SIZE_MB = 500;
export const MAX_XML_SIZE_BYTES = MAX_XML_SIZE_MB * 1024 * 1024;
/** Leaves room to count on within the 11 characters of 1C's number column. */
const MAX_FIRST_ORDER_NUMBER = 90_000_000_000;

export interface PriceType {
  id: string;
  name: string;
  /** As 1C spelt it, such as `руб` or `RUB`. */
  currency: string | null;
  includes_vat: boolean;
}

/** The settings that an admin edits. */
export const integrationOptionsSchema = z.object({
  transport: z.enum(TRANSPORTS),
  /** The region of a new outlet whose record names none. */
  default_region: regionSchema,
  price_type_id: z.string().max(300).nullable(),
  /** Percent; null when orders are free of VAT. */
  vat_rate: z.number().min(0).max(100).nullable(),
  export_format: z.enum(EXPORT_FORMATS),
  api_url: z.string().trim().max(500),
  next_order_number: z.int().min(1).max(MAX_FIRST_ORDER_NUMBER),
});

/** Has the organisation's id, and holds no secret. */
export interface IntegrationSettings extends z.infer<typeof integrationOptionsSchema> {
  id: string;
  org_id: string;
  /** Every price type that a CommerceML file has named. */
  price_types: PriceType[];
  /** The price type whose prices the catalogue has now. */
  applied_price_type_id: string | null;
  /** From CommerceML classifiers. */
  unit_names_by_code: Record<string, string>;
  last_sign_in_at: number | null;
  last_job_at: number | null;
}

/** An order or visit whose status is `export_failed`, with the cause. */
export interface ExportFailure {
  id: string;
  org_id: string;
  subject: ExportSubject;
  record_id: string;
  outlet_name: string;
  worker_name: string;
  order_number: number | null;
  failed_at: number;
  error: RunError;
}

export function createDefaultSettings(orgId: string): IntegrationSettings {
  return {
    id: orgId,
    org_id: orgId,
    transport: 'none',
    default_region: UNASSIGNED_REGION,
    price_type_id: null,
    vat_rate: null,
    export_format: 'json',
    api_url: '',
    next_order_number: 1,
    price_types: [],
    applied_price_type_id: null,
    unit_names_by_code: {},
    last_sign_in_at: null,
    last_job_at: null,
  };
}

type PriceTypeChoice = Pick<IntegrationSettings, 'price_types' | 'price_type_id'>;

/** Returns the chosen type, or the only one. Of several, one may be the cost price: none is guessed. */
export function selectPriceType({ price_types, price_type_id }: PriceTypeChoice) {
  if (price_type_id !== null) return price_types.find(({ id }) => id === price_type_id);
  return price_types.length === 1 ? price_types[0] : undefined;
}

export function hasHeldPrices(choice: PriceTypeChoice): boolean {
  return choice.price_types.length > 0 && !selectPriceType(choice);
}

export function getImportPrefix(orgId: string): string {
  return `integration/${orgId}/import/`;
}

export function getExportPrefix(orgId: string): string {
  return `integration/${orgId}/export/`;
}
