import { Box, Button, Group, LoadingOverlay, NativeSelect, Stack, Text } from '@mantine/core';
import { mdiFileTableOutline } from '@mdi/js';
import { DATE_ORDERS, type DateOrder } from '@shelfroute/importers/cells/dates';
import type { ImportField, ImportKind } from '@shelfroute/importers/kinds/formats';
import type { ImportFile } from '@shelfroute/importers/readImportFile';
import type { ColumnMapping } from '@shelfroute/importers/table/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../components/IconTile';
import { QueryBoundary } from '../components/QueryBoundary';
import { useFormatters } from '../hooks/useFormatters';
import { useSession } from '../hooks/useSession';
import { ColumnMapper } from './ColumnMapper';
import type { ImportJob } from './importJob';
import { OutletPreview } from './OutletPreview';
import { ProductPreview } from './ProductPreview';
import { TaskPreview } from './TaskPreview';
import { useImportFile } from './useImportFile';

interface FileReviewProps {
  kind: ImportKind;
  file: File;
  onBack: () => void;
  onStart: (job: ImportJob) => void;
}

export function FileReview({ kind, file, onBack, onStart }: FileReviewProps) {
  const { t } = useTranslation('imports');
  const { formatFileSize } = useFormatters();
  const { organisation } = useSession();
  const [mapping, setMapping] = useState<ColumnMapping<ImportField>>();
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const query = useImportFile(file, { kind, timeZone: organisation.time_zone, mapping, dateOrder });
  const needsDateOrder =
    dateOrder ?? query.data?.errors.some(({ code }) => code === 'ambiguous_date');

  function renderPreview(data: ImportFile<ImportKind>) {
    if (kind === 'products')
      return <ProductPreview file={data as ImportFile<'products'>} onStart={onStart} />;
    if (kind === 'outlets')
      return <OutletPreview file={data as ImportFile<'outlets'>} onStart={onStart} />;
    return <TaskPreview file={data as ImportFile<'tasks'>} onStart={onStart} />;
  }

  return (
    <Stack>
      <Group wrap="nowrap" gap="sm">
        <IconTile path={mdiFileTableOutline} />
        <Box flex={1} miw={0}>
          <Text fw={600} size="sm" truncate>
            {file.name}
          </Text>
          <Text size="xs" c="dimmed">
            {formatFileSize(file.size)}
          </Text>
        </Box>
        {needsDateOrder && (
          <NativeSelect
            aria-label={t('dateOrder.label')}
            value={dateOrder ?? ''}
            onChange={({ target }) =>
              setDateOrder(DATE_ORDERS.find((order) => order === target.value))
            }
            data={[
              { value: '', label: t('dateOrder.choose') },
              ...DATE_ORDERS.map((value) => ({ value, label: t(`dateOrder.${value}`) })),
            ]}
          />
        )}
        <Button variant="default" onClick={onBack}>
          {t('review.back')}
        </Button>
      </Group>
      <QueryBoundary query={query}>
        {(data) => (
          <>
            {data.columns.length > 0 && (
              <ColumnMapper
                kind={kind}
                columns={data.columns}
                mapping={mapping ?? data.columns.map(({ field }) => field)}
                onChange={setMapping}
              />
            )}
            <Box pos="relative" inert={query.isPlaceholderData}>
              <LoadingOverlay visible={query.isPlaceholderData} />
              {renderPreview(data)}
            </Box>
          </>
        )}
      </QueryBoundary>
    </Stack>
  );
}
