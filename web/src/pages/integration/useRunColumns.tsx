import { Anchor, Group } from '@mantine/core';
import { mdiArrowBottomLeft, mdiArrowTopRight } from '@mdi/js';
import {
  getRunStatus,
  type IntegrationRun,
  type RunStatus,
} from '@shelfroute/core/records/integrationRun';
import type { Tone } from '@shelfroute/core/theme';
import { useTranslation } from 'react-i18next';

import type { Column } from '../../components/DataTable';
import { IconTile } from '../../components/IconTile';
import { ToneLabel } from '../../components/ToneLabel';
import { TwoLineText } from '../../components/TwoLineText';
import { useFormatters } from '../../hooks/useFormatters';
import { DownloadMenu } from './DownloadMenu';

const TONES: Record<RunStatus, Tone> = {
  running: 'primary',
  interrupted: 'error',
  failed: 'error',
  partial: 'warning',
  succeeded: 'success',
};

export function useRunColumns(
  onShowErrors: (run: IntegrationRun) => void,
): Column<IntegrationRun>[] {
  const { t } = useTranslation('integration');
  const { formatDateTime, formatNumber } = useFormatters();

  function describeChanges({ created_count, updated_count, direction, records }: IntegrationRun) {
    if (direction === 'export' || records === 0) return null;
    if (created_count + updated_count === 0) return t('runs.noChanges');
    return t('runs.changes', {
      created: formatNumber(created_count),
      updated: formatNumber(updated_count),
    });
  }

  return [
    {
      key: 'run',
      header: t('runs.run'),
      render: ({ direction, subject, file_name }) => (
        <Group wrap="nowrap" gap="sm">
          <IconTile
            path={direction === 'import' ? mdiArrowBottomLeft : mdiArrowTopRight}
            tone={direction === 'import' ? 'primary' : 'review'}
            size={32}
          />
          <TwoLineText primary={t(`runs.subject.${subject}`)} secondary={file_name} />
        </Group>
      ),
    },
    {
      key: 'time',
      header: t('runs.started'),
      width: '16%',
      render: (run) => formatDateTime(run.started_at),
    },
    {
      key: 'records',
      header: t('runs.records'),
      width: '17%',
      render: (run) => (
        <TwoLineText primary={formatNumber(run.records)} secondary={describeChanges(run)} />
      ),
    },
    {
      key: 'status',
      header: t('runs.result'),
      width: 124,
      render: (run) => {
        const status = getRunStatus(run, Date.now());
        return <ToneLabel tone={TONES[status]}>{t(`runs.status.${status}`)}</ToneLabel>;
      },
    },
    {
      key: 'details',
      header: t('runs.details'),
      width: 128,
      align: 'right',
      render: (run) => (
        <Group justify="flex-end" wrap="nowrap" gap="xs">
          {(run.failure || run.error_count > 0) && (
            <Anchor component="button" size="sm" fw={600} onClick={() => onShowErrors(run)}>
              {run.failure ? t('runs.cause') : t('runs.errorCount', { count: run.error_count })}
            </Anchor>
          )}
          {run.batch_id && (
            <DownloadMenu batchId={run.batch_id} hasOrders={run.subject === 'orders'} />
          )}
        </Group>
      ),
    },
  ];
}
