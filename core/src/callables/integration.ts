import { z } from 'zod';

import { idSchema, nameSchema } from '../records/fields';
import {
  EXPORT_FORMATS,
  type ExportFailure,
  integrationOptionsSchema,
  type IntegrationSettings,
  MAX_XML_SIZE_BYTES,
} from '../records/integration';
import { IMPORT_SUBJECTS } from '../records/integrationRun';
import { type CallableContract, emptySchema } from './contract';

export const MAX_UPLOAD_COUNT = 20;
export const UPLOAD_CONTENT_TYPE = 'application/octet-stream';

export interface IntegrationOverview {
  settings: IntegrationSettings;
  exchange_url: string;
  bucket: string;
  has_exchange_password: boolean;
  has_api_token: boolean;
  is_running: boolean;
  /** The latest of `failure_count`. */
  failures: ExportFailure[];
  failure_count: number;
}

export const getIntegrationContract = {
  name: 'getIntegration',
  request: emptySchema,
  response: z.custom<IntegrationOverview>(),
} satisfies CallableContract;

/** An absent field keeps its value, except that a new API host discards the stored token. */
export const updateIntegrationContract = {
  name: 'updateIntegration',
  request: integrationOptionsSchema
    .extend({
      api_token: z
        .string()
        .trim()
        .max(4000)
        .regex(/^[\x21-\x7e]*$/),
    })
    .partial(),
  response: emptySchema,
} satisfies CallableContract;

/** Replaces the password of the 1C exchange. This response is the only copy of it. */
export const createExchangePasswordContract = {
  name: 'createExchangePassword',
  request: emptySchema,
  response: z.object({ password: z.string() }),
} satisfies CallableContract;

/** Throws the error that an exchange with the saved settings would meet. */
export const testIntegrationContract = {
  name: 'testIntegration',
  request: emptySchema,
  response: emptySchema,
} satisfies CallableContract;

/** Returns a URL that accepts one PUT of `size_bytes` with `UPLOAD_CONTENT_TYPE`. */
export const createImportUploadUrlContract = {
  name: 'createImportUploadUrl',
  request: z.object({ size_bytes: z.int().min(0).max(MAX_XML_SIZE_BYTES) }),
  response: z.object({ upload_id: idSchema, url: z.string() }),
} satisfies CallableContract;

const uploadSchema = z.object({
  id: idSchema,
  file_name: nameSchema,
  subject: z.enum(IMPORT_SUBJECTS),
});
export type Upload = z.infer<typeof uploadSchema>;

/** Queues the import of `uploads` in their order, or the hourly job if there are none. */
export const runIntegrationContract = {
  name: 'runIntegration',
  request: z.object({ uploads: z.array(uploadSchema).max(MAX_UPLOAD_COUNT).default([]) }),
  response: emptySchema,
} satisfies CallableContract;

/** Queues one failed export again, or all of them when `failure_id` is null. */
export const retryExportsContract = {
  name: 'retryExports',
  request: z.object({ failure_id: idSchema.nullable() }),
  response: emptySchema,
} satisfies CallableContract;

/** Returns a copy of a batch. It changes no export status. */
export const downloadExportBatchContract = {
  name: 'downloadExportBatch',
  request: z.object({ batch_id: idSchema, format: z.enum(EXPORT_FORMATS) }),
  response: z.object({ file_name: z.string(), content_type: z.string(), content: z.string() }),
} satisfies CallableContract;
