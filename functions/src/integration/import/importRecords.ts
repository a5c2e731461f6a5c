import type { ImportReport, ProductImportRecord } from '@shelfroute/core/records/import';
import type { ImportSubject, RecordError } from '@shelfroute/core/records/integrationRun';
import { truncateValue } from '@shelfroute/importers/errors';
import { z } from 'zod';

import { publishCatalogueIfStale } from '../../catalogue/publishCatalogue';
import { importOutletRecords } from '../../imports/importOutletRecords';
import { importProductRecords } from '../../imports/importProductRecords';
import { fetchOrganisation } from '../../shared/collections';
import type { RunResult } from '../recordRun';
import { fetchIntegrationSettings } from '../settings';

interface SourceRecord {
  rowNumber: number | null;
  record: unknown;
}

const labelSchema = z.object({
  name: z.string().catch(''),
  external_code: z.string().catch(''),
});

function getLabel(record: unknown): string | null {
  const { data } = labelSchema.safeParse(record);
  return truncateValue(data?.name || data?.external_code || '') || null;
}

async function importProducts(
  orgId: string,
  records: unknown[],
  defaultsByCode?: Map<string, ProductImportRecord>,
): Promise<ImportReport> {
  const report = await importProductRecords(orgId, records, defaultsByCode);
  await publishCatalogueIfStale(orgId);
  return report;
}

async function importOutlets(orgId: string, records: unknown[]): Promise<ImportReport> {
  const organisation = await fetchOrganisation(orgId);
  const { default_region } = await fetchIntegrationSettings(orgId);
  return importOutletRecords(
    { organisation, defaultRegion: default_region, caller: null },
    records,
  );
}

/** Passes the records of any transport through the import pipeline. */
export async function importRecords(
  orgId: string,
  subject: ImportSubject,
  sourceRecords: SourceRecord[],
  productDefaultsByCode?: Map<string, ProductImportRecord>,
): Promise<RunResult & { errors: RecordError[] }> {
  const records = sourceRecords.map(({ record }) => record);
  const { created_count, updated_count, unchanged_count, errors } = await (subject === 'products'
    ? importProducts(orgId, records, productDefaultsByCode)
    : importOutlets(orgId, records));
  return {
    records: created_count + updated_count + unchanged_count,
    created_count,
    updated_count,
    errors: errors.map(({ index, code, parameters }) => ({
      origin: 'app',
      code,
      parameters,
      label: getLabel(records[index]),
      row_number: sourceRecords[index]?.rowNumber ?? null,
    })),
  };
}
