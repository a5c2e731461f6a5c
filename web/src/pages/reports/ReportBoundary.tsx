import { Button, Group, Paper, Progress, Stack, Text } from '@mantine/core';
import { mdiFilterOutline, mdiStopCircleOutline, mdiTimerSand } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_REPORT_VISIT_COUNT, ReportTooLargeError, UnconfirmedReportError } from './reportSize';
import type { ReportQuery } from './useReportQuery';

interface ReportBoundaryProps<Data> {
  query: ReportQuery<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a loaded report, or else its progress, its error or the way to start it. */
export function ReportBoundary<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: ReportBoundaryProps<Data>) {
  const { t } = useTranslation(['reports', 'common']);
  const { formatNumber } = useFormatters();
  const { data, error, isFetching, progress } = query;
  if (data !== undefined && !isFetching && !error) return children(data);

  function renderProgress() {
    const label = progress
      ? t('loading.progress', {
          done: formatNumber(progress.doneCount),
          total: formatNumber(progress.totalCount),
        })
      : t('loading.starting');
    const percentage = progress ? (100 * progress.doneCount) / (progress.totalCount || 1) : 0;
    return (
      <>
        <Group p="md" pb={0} wrap="nowrap" gap="lg">
          <Stack gap="xs" flex={1}>
            <Text size="sm" fw={600} className="tabular">
              {label}
            </Text>
            <Progress aria-label={label} value={percentage} />
          </Stack>
          <Button variant="default" onClick={query.cancel}>
            {t('common:action.cancel')}
          </Button>
        </Group>
        {skeleton}
      </>
    );
  }

  function renderState() {
    if (isFetching) return renderProgress();
    if (error instanceof ReportTooLargeError) {
      const message = t('loading.tooLarge', { limit: formatNumber(MAX_REPORT_VISIT_COUNT) });
      return (
        <div role="alert">
          <EmptyState icon={mdiFilterOutline} tone="warning" message={message} />
        </div>
      );
    }
    const loadButton = <Button onClick={query.confirm}>{t('loading.start')}</Button>;
    if (error instanceof UnconfirmedReportError) {
      const message = t('loading.large', { count: error.visitCount });
      return <EmptyState icon={mdiTimerSand} message={message} action={loadButton} />;
    }
    if (error) return <ErrorState error={error} onRetry={query.refetch} />;
    return (
      <EmptyState
        icon={mdiStopCircleOutline}
        tone="muted"
        message={t('loading.cancelled')}
        action={loadButton}
      />
    );
  }

  return (
    <Paper withBorder style={{ overflow: 'hidden' }}>
      {renderState()}
    </Paper>
  );
}
