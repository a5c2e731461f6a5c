import { callFunction } from '@shelfroute/client/callFunction';
import {
  importProductsContract,
  MAX_RECORDS_PER_REQUEST,
  refreshCatalogueContract,
} from '@shelfroute/core/callables/imports';
import { getProductImportKey, type ProductImportRecord } from '@shelfroute/core/records/import';
import type { ImportFile } from '@shelfroute/importers/readImportFile';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../hooks/useDependencies';
import { useFormatters } from '../hooks/useFormatters';
import { createBatches, IMPORT_TIMEOUT_MS, type ImportJob, sortByKey } from './importJob';
import { ImportPreview, type PreviewColumn } from './ImportPreview';

interface ProductPreviewProps {
  file: ImportFile<'products'>;
  onStart: (job: ImportJob) => void;
}

export function ProductPreview({ file, onStart }: ProductPreviewProps) {
  const { t } = useTranslation('domain');
  const { formatMoney } = useFormatters();
  const { functions } = useDependencies();

  const columns: PreviewColumn<ProductImportRecord>[] = [
    { field: 'external_code', width: 130, render: (product) => product.external_code },
    { field: 'name', render: (product) => product.name },
    { field: 'sku', width: 120, render: (product) => product.sku },
    { field: 'barcode', width: 150, render: (product) => product.barcode },
    {
      field: 'price',
      width: 110,
      align: 'right',
      render: ({ price_cents }) => typeof price_cents === 'number' && formatMoney(price_cents),
    },
    { field: 'unit', width: 90, render: (product) => product.unit },
    {
      field: 'active',
      width: 84,
      render: ({ active }) => active !== undefined && t(active ? 'answer.yes' : 'answer.no'),
    },
  ];

  function startImport() {
    const sortedRecords = sortByKey(file.records, getProductImportKey);
    onStart({
      errors: file.errors,
      batches: createBatches(sortedRecords, MAX_RECORDS_PER_REQUEST, (records) =>
        callFunction(functions, importProductsContract, { records }, IMPORT_TIMEOUT_MS),
      ),
      finish: () => callFunction(functions, refreshCatalogueContract, {}, IMPORT_TIMEOUT_MS),
    });
  }

  return (
    <ImportPreview
      result={file}
      columns={columns.filter(({ field }) => file.columns.some((column) => column.field === field))}
      onImport={startImport}
    />
  );
}
