import { Button, Group, Stack, Text } from '@mantine/core';
import { formatErrorCause, type ReadError } from '@shelfroute/importers/errors';
import type { ImportField } from '@shelfroute/importers/kinds/formats';
import type { ReadResult } from '@shelfroute/importers/readRecords';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataTable } from '../components/DataTable';
import { ErrorAlert } from '../components/ErrorAlert';
import { FilterChips } from '../components/FilterChips';
import { useFormatters } from '../hooks/useFormatters';
import { useSession } from '../hooks/useSession';
import { ErrorTable, PREVIEW_HEIGHT, ROW_NUMBER_WIDTH, toRowErrors } from './ErrorTable';

export interface PreviewColumn<Record> {
  field: ImportField;
  render: (record: Record) => ReactNode;
  width?: number;
  align?: 'right';
}

interface ImportPreviewProps<Record> {
  result: ReadResult<Record>;
  columns: PreviewColumn<Record>[];
  /** Controls shown beside the import button. */
  settings?: ReactNode;
  onImport: () => void;
}

export function ImportPreview<Record>({
  result,
  columns,
  settings,
  onImport,
}: ImportPreviewProps<Record>) {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  const { locale } = useSession().user;
  const rows = useMemo(
    () => result.records.map(({ rowNumber, record }) => ({ id: String(rowNumber), record })),
    [result],
  );
  const rowErrors = useMemo(() => toRowErrors(result.errors, locale), [result, locale]);
  const [selectedView, setSelectedView] = useState<'ready' | 'errors'>('errors');

  const fileErrors = result.errors.filter(({ rowNumber }) => rowNumber === null);
  const counts = { ready: rows.length, errors: rowErrors.length };
  const views = (['ready', 'errors'] as const).filter((name) => counts[name] > 0);
  const view = views.includes(selectedView) ? selectedView : views[0];

  function formatFileError(error: ReadError): string {
    if (error.code !== 'missing_column') return formatErrorCause(error, locale);
    const fields = String(error.parameters.fields).split(' / ') as ImportField[];
    return t('review.missingColumn', {
      fields: fields.map((field) => t(`field.${field}`)).join(' / '),
    });
  }

  return (
    <Stack gap="sm">
      {fileErrors.map((error, index) => (
        <ErrorAlert key={index} message={formatFileError(error)} />
      ))}
      {view && (
        <>
          <Group justify="space-between">
            <FilterChips
              label={t('review.view')}
              value={view}
              onChange={setSelectedView}
              options={views.map((value) => ({
                value,
                label: t(`review.${value}`),
                count: formatNumber(counts[value]),
              }))}
            />
            {rowErrors.length > 0 && (
              <Text size="sm" c="dimmed">
                {t('review.errorsHint')}
              </Text>
            )}
          </Group>
          {view === 'errors' ? (
            <ErrorTable errors={rowErrors} />
          ) : (
            <DataTable
              label={t('review.ready')}
              rows={rows}
              maxHeight={PREVIEW_HEIGHT}
              columns={[
                {
                  key: 'row',
                  header: t('review.row'),
                  width: ROW_NUMBER_WIDTH,
                  render: ({ id }) => id,
                },
                ...columns.map(({ field, render, ...layout }) => ({
                  ...layout,
                  key: field,
                  header: t(`field.${field}`),
                  render: ({ record }: { record: Record }) => render(record),
                })),
              ]}
            />
          )}
          <Group align="flex-end" mt={4}>
            {settings}
            <Button ml="auto" disabled={rows.length === 0} onClick={onImport}>
              {t('review.import', { count: rows.length, rowCount: formatNumber(rows.length) })}
            </Button>
          </Group>
        </>
      )}
    </Stack>
  );
}
