import { AppError } from '@shelfroute/core/errors';
import {
  getProductImportKey,
  type ImportReport,
  type ProductImportRecord,
  productImportRecordSchema,
} from '@shelfroute/core/records/import';
import type { Product } from '@shelfroute/core/records/product';

import { writeProduct } from '../products/writeProduct';
import { runImport } from './runImport';

function createProduct(orgId: string, id: string, input: ProductImportRecord): Product {
  if (!input.name)
    throw new AppError('import_name_missing', 'name is required for a product that does not exist');
  return {
    id,
    org_id: orgId,
    external_code: '',
    sku: '',
    barcode: '',
    price_cents: null,
    unit: '',
    active: true,
    ...input,
    name: input.name,
  };
}

function listStoredKeys({ external_code, sku, barcode, name }: Product): string[] {
  return [{ external_code }, { sku }, barcode ? { name, barcode } : { name }]
    .filter((fields) => Object.values(fields).every(Boolean))
    .map(getProductImportKey);
}

function getLookup({ external_code, sku, name = '' }: ProductImportRecord) {
  if (external_code) return { field: 'external_code', value: external_code };
  return sku ? { field: 'sku', value: sku } : { field: 'name', value: name };
}

/**
 * Imports `ProductImportRecord`s. `defaultsByCode` fills the absent fields of new products only.
 * Call `publishCatalogueIfStale` after the last call of a run.
 */
export function importProductRecords(
  orgId: string,
  records: readonly unknown[],
  defaultsByCode = new Map<string, ProductImportRecord>(),
): Promise<ImportReport> {
  return runImport(
    {
      orgId,
      collectionName: 'products',
      schema: productImportRecordSchema,
      getKey: getProductImportKey,
      listStoredKeys,
      getLookup,
      merge: (input, stored, id) =>
        stored
          ? { ...stored, ...input }
          : createProduct(orgId, id, {
              ...defaultsByCode.get(input.external_code ?? ''),
              ...input,
            }),
      write: (transaction, changes) =>
        changes.forEach(({ after }) => writeProduct(transaction, after)),
    },
    records,
  );
}
