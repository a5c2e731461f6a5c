import { BarChart, ChartTooltip } from '@mantine/charts';
import { Anchor, Box, Group, Text } from '@mantine/core';
import { mdiChartBar } from '@mdi/js';
import {
  type DayCounts,
  getDayCounts,
  SERIES_COLORS,
  SERIES_NAMES,
  type SeriesName,
} from '@shelfroute/core/daySeries';
import { hasActivity } from '@shelfroute/core/figures';
import type { StatisticsSummary } from '@shelfroute/core/statistics';
import { colors, spacing } from '@shelfroute/core/theme';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { EmptyState } from '../../components/EmptyState';
import { SectionCard } from '../../components/SectionCard';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScopeFilterValues } from '../../hooks/useScopeFilters';
import { useToday } from '../../hooks/useToday';
import { getSeriesLink } from './recordLinks';

/** Up to this many days, the day of the month alone is unambiguous. */
const MAX_SHORT_LABEL_DAY_COUNT = 28;

interface LegendItemProps {
  name: SeriesName;
  dayCounts: DayCounts[];
  filters: ScopeFilterValues;
}

function LegendItem({ name, dayCounts, filters }: LegendItemProps) {
  const { t } = useTranslation('dashboard');
  const { formatNumber } = useFormatters();
  const total = sumBy(dayCounts, (counts) => counts[name]);

  if (name === 'to_do' && total === 0) return null;
  return (
    <Anchor component={Link} to={getSeriesLink(name, dayCounts, filters)} size="xs" c="dimmed">
      <Group gap={4} h={24} wrap="nowrap">
        <Box w={10} h={10} bdrs={5} bg={SERIES_COLORS[name]} />
        {t(`series.${name}`)}{' '}
        <Text span inherit fw={600} c="black">
          {formatNumber(total)}
        </Text>
      </Group>
    </Anchor>
  );
}

export function VisitsByDay({
  summary,
  filters,
}: {
  summary: StatisticsSummary;
  filters: ScopeFilterValues;
}) {
  const { t } = useTranslation('dashboard');
  const { formatDay, formatNumber } = useFormatters();
  const dayCounts = getDayCounts(summary.days, useToday());
  const series = SERIES_NAMES.map((name) => ({
    name,
    label: t(`series.${name}`),
    color: SERIES_COLORS[name],
  }));
  const formatTick = (day: string) =>
    dayCounts.length > MAX_SHORT_LABEL_DAY_COUNT
      ? formatDay(day)
      : String(new Date(day).getUTCDate());

  if (!hasActivity(summary.totals))
    return (
      <SectionCard title={t('byDay')} isFlush h="100%">
        <EmptyState icon={mdiChartBar} tone="muted" message={t('noTasks')} />
      </SectionCard>
    );

  return (
    <SectionCard title={t('byDay')} h="100%">
      <BarChart
        h={228}
        type="stacked"
        data={dayCounts}
        dataKey="day"
        series={series}
        maxBarWidth={26}
        barProps={{ radius: 2 }}
        strokeDasharray="0"
        gridColor={colors.mutedTint}
        tickLine="none"
        valueFormatter={formatNumber}
        xAxisProps={{ tickFormatter: formatTick }}
        yAxisProps={{ allowDecimals: false, niceTicks: 'snap125', width: 44 }}
        tooltipProps={{
          content: ({ label, payload }) => (
            <ChartTooltip
              label={label && formatDay(String(label), 'long')}
              payload={payload}
              series={series}
              valueFormatter={formatNumber}
            />
          ),
        }}
        barChartProps={{ title: t('byDay'), margin: { top: spacing.sm } }}
      />
      <Group gap="md" mt="xs" style={{ rowGap: 0 }}>
        {SERIES_NAMES.map((name) => (
          <LegendItem key={name} name={name} dayCounts={dayCounts} filters={filters} />
        ))}
      </Group>
    </SectionCard>
  );
}
