import { z } from 'zod';

import { regionSchema } from '../records/fields';
import { importReportSchema } from '../records/import';
import { type CallableContract, emptySchema } from './contract';

/** A larger file is sent as several requests. Sort it by import key first: that saves queries. */
export const MAX_RECORDS_PER_REQUEST = 1000;

/** Each record is validated on its own, so that an invalid one does not reject the request. */
const recordsSchema = z.array(z.unknown()).min(1).max(MAX_RECORDS_PER_REQUEST);

/** Idempotent. Each record is a `ProductImportRecord`. */
export const importProductsContract = {
  name: 'importProducts',
  request: z.object({ records: recordsSchema }),
  response: importReportSchema,
} satisfies CallableContract;

/** Idempotent. Each record is an `OutletImportRecord`; a new one without a region gets the default. */
export const importOutletsContract = {
  name: 'importOutlets',
  request: z.object({ records: recordsSchema, default_region: regionSchema }),
  response: importReportSchema,
} satisfies CallableContract;

/** Called after the last request of a product import. Does nothing if few products changed. */
export const refreshCatalogueContract = {
  name: 'refreshCatalogue',
  request: emptySchema,
  response: emptySchema,
} satisfies CallableContract;
