import { NativeSelect } from '@mantine/core';
import { callFunction } from '@shelfroute/client/callFunction';
import { importOutletsContract, MAX_RECORDS_PER_REQUEST } from '@shelfroute/core/callables/imports';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { getOutletImportKey, type OutletImportRecord } from '@shelfroute/core/records/import';
import type { ImportFile } from '@shelfroute/importers/readImportFile';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../hooks/useDependencies';
import { useFormatters } from '../hooks/useFormatters';
import { useSession } from '../hooks/useSession';
import { createBatches, IMPORT_TIMEOUT_MS, type ImportJob, sortByKey } from './importJob';
import { ImportPreview, type PreviewColumn } from './ImportPreview';
import { resolveOutletRegions } from './resolveRecords';

interface OutletPreviewProps {
  file: ImportFile<'outlets'>;
  onStart: (job: ImportJob) => void;
}

export function OutletPreview({ file, onStart }: OutletPreviewProps) {
  const { t } = useTranslation(['imports', 'domain']);
  const { formatRegion } = useFormatters();
  const { functions } = useDependencies();
  const { user, organisation } = useSession();
  const [defaultRegion, setDefaultRegion] = useState(user.region ?? UNASSIGNED_REGION);
  const result = useMemo(
    () => resolveOutletRegions(file, organisation.regions, user.region),
    [file, organisation.regions, user.region],
  );
  const regions = user.region ? [user.region] : [UNASSIGNED_REGION, ...organisation.regions];

  const columns: PreviewColumn<OutletImportRecord>[] = [
    { field: 'external_code', width: 100, render: (outlet) => outlet.external_code },
    { field: 'name', render: (outlet) => outlet.name },
    { field: 'address', render: (outlet) => outlet.address },
    { field: 'type', width: 120, render: ({ type }) => type && t(`domain:outletType.${type}`) },
    { field: 'region', width: 110, render: ({ region }) => region && formatRegion(region) },
    { field: 'lat', width: 100, align: 'right', render: (outlet) => outlet.lat?.toFixed(5) },
    { field: 'lon', width: 110, align: 'right', render: (outlet) => outlet.lon?.toFixed(5) },
  ];

  function startImport() {
    const sortedRecords = sortByKey(result.records, getOutletImportKey);
    onStart({
      errors: result.errors,
      batches: createBatches(sortedRecords, MAX_RECORDS_PER_REQUEST, (records) => {
        const request = { records, default_region: defaultRegion };
        return callFunction(functions, importOutletsContract, request, IMPORT_TIMEOUT_MS);
      }),
    });
  }

  return (
    <ImportPreview
      result={result}
      columns={columns.filter(({ field }) => file.columns.some((column) => column.field === field))}
      onImport={startImport}
      settings={
        regions.length > 1 && (
          <NativeSelect
            label={t('review.defaultRegion')}
            value={defaultRegion}
            onChange={({ target }) => setDefaultRegion(target.value)}
            data={regions.map((value) => ({ value, label: formatRegion(value) }))}
          />
        )
      }
    />
  );
}
