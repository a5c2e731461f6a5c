import { Button, Group, Text } from '@mantine/core';
import { mdiRefresh } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReportQuery } from './useReportQuery';

interface ReportSummaryProps {
  figures: readonly { label: string; value: string }[];
  query: Pick<ReportQuery<unknown>, 'dataUpdatedAt' | 'confirm'>;
}

/** The totals of a report and the time at which it was read. */
export function ReportSummary({ figures, query }: ReportSummaryProps) {
  const { t } = useTranslation('reports');
  const { formatTime } = useFormatters();
  return (
    <Group justify="space-between" gap="xs" flex="none">
      <Group role="group" aria-label={t('summary.label')} gap="xl">
        {figures.map(({ label, value }) => (
          <Text key={label} size="sm" c="dimmed">
            {label}{' '}
            <Text span size="lg" fw={700} c="var(--mantine-color-text)" ml={4} className="tabular">
              {value}
            </Text>
          </Text>
        ))}
      </Group>
      <Group gap="xs">
        <Text size="xs" c="dimmed">
          {t('summary.updated', { time: formatTime(query.dataUpdatedAt) })}
        </Text>
        <Button
          variant="subtle"
          size="xs"
          leftSection={<Icon path={mdiRefresh} size={16} />}
          onClick={query.confirm}
        >
          {t('summary.refresh')}
        </Button>
      </Group>
    </Group>
  );
}
