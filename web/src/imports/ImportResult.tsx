import { Button, Group, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { mdiAlertOutline, mdiCheck } from '@mdi/js';
import { AppError } from '@shelfroute/core/errors';
import { combineImportReports } from '@shelfroute/core/records/import';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorAlert } from '../components/ErrorAlert';
import { IconTile } from '../components/IconTile';
import { useFormatters } from '../hooks/useFormatters';
import { useSession } from '../hooks/useSession';
import { getErrorMessage } from '../locales/getErrorMessage';
import { ErrorTable, type RowError, toRowErrors } from './ErrorTable';
import { countRows } from './importJob';
import type { ImportRun } from './useImportRun';

function listServerErrors({ job, reports }: ImportRun): RowError[] {
  return reports.flatMap(({ errors }, batchIndex) =>
    errors.map(({ index, code, message, parameters }) => ({
      rowNumber: job.batches[batchIndex]?.rowNumbers[index] as number,
      getMessage: () => getErrorMessage(new AppError(code, message, parameters)),
    })),
  );
}

interface ImportResultProps {
  run: ImportRun;
  onResume: () => void;
  onClose: () => void;
}

export function ImportResult({ run, onResume, onClose }: ImportResultProps) {
  const { t } = useTranslation(['imports', 'common']);
  const { formatNumber } = useFormatters();
  const { locale } = useSession().user;
  const errors = useMemo(
    () => [...toRowErrors(run.job.errors, locale), ...listServerErrors(run)],
    [run, locale],
  );
  const report = combineImportReports(run.reports);
  const figures = [
    ['created', report.created_count],
    ['updated', report.updated_count],
    ['unchanged', report.unchanged_count],
    ['skipped', errors.length],
  ] as const;
  const isDone = run.status === 'done';
  const isClean = isDone && errors.length === 0;
  const remainingCount = countRows(run.job.batches.slice(run.reports.length));

  return (
    <Stack>
      <Group wrap="nowrap" gap="sm" role="status">
        <IconTile
          path={isClean ? mdiCheck : mdiAlertOutline}
          tone={isClean ? 'success' : 'warning'}
        />
        <Text fw={600}>
          {isDone
            ? t(isClean ? 'result.done' : 'result.doneWithErrors')
            : t('result.interrupted', { remaining: formatNumber(remainingCount) })}
        </Text>
      </Group>
      {run.status === 'failed' && <ErrorAlert message={getErrorMessage(run.error)} />}
      <SimpleGrid cols={figures.length} spacing="sm">
        {figures.map(([name, count]) => (
          <Paper key={name} withBorder p="sm" role="group" aria-label={t(`result.${name}`)}>
            <Text size="xs" c="dimmed">
              {t(`result.${name}`)}
            </Text>
            <Text size="lg" fw={700} className="tabular">
              {formatNumber(count)}
            </Text>
          </Paper>
        ))}
      </SimpleGrid>
      {errors.length > 0 && <ErrorTable errors={errors} />}
      <Group justify="flex-end" gap="sm">
        <Button variant={isDone ? 'filled' : 'default'} onClick={onClose} autoFocus>
          {isDone ? t('result.close') : t('common:action.close')}
        </Button>
        {!isDone && <Button onClick={onResume}>{t('result.resume')}</Button>}
      </Group>
    </Stack>
  );
}
