import { type DayCounts, SERIES_COLORS, SERIES_NAMES } from '@shelfroute/core/daySeries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Card } from '../../components/base/Card';
import { SectionTitle } from '../../components/base/SectionTitle';
import { Text } from '../../components/base/Text';
import { colors, spacing, typography } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const CHART_HEIGHT = 160;
const Y_AXIS_WIDTH = 36;
const SECTION_COUNT = 4;
/** The fraction of a day's width that its bar fills. */
const BAR_FRACTION = 0.64;
/** Up to this many bars, each has its weekday under it. */
const MAX_LABELLED_DAY_COUNT = 7;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the value between rules: a whole number with one significant digit. */
function getAxisStep(maxValue: number): number {
  const minStep = Math.ceil(maxValue / SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return Math.ceil(minStep / magnitude) * magnitude;
}

function DayChart({ dayCounts, width }: { dayCounts: DayCounts[]; width: number }) {
  const plotWidth = width - Y_AXIS_WIDTH;
  const dayWidth = plotWidth / dayCounts.length;
  const gapWidth = dayWidth * (1 - BAR_FRACTION);
  const dayTotals = dayCounts.map((counts) => sumValues(SERIES_NAMES.map((name) => counts[name])));
  const stepValue = getAxisStep(Math.max(1, ...dayTotals));

  return (
    <BarChart
      stackData={dayCounts.map((counts) => ({
        stacks: SERIES_NAMES.map((name) => ({ value: counts[name], color: SERIES_COLORS[name] })),
      }))}
      width={plotWidth - gapWidth / 2}
      height={CHART_HEIGHT}
      barWidth={dayWidth - gapWidth}
      spacing={gapWidth}
      initialSpacing={0}
      endSpacing={0}
      noOfSections={SECTION_COUNT}
      maxValue={stepValue * SECTION_COUNT}
      yAxisLabelWidth={Y_AXIS_WIDTH + gapWidth / 2}
      yAxisTextStyle={styles.axisText}
      yAxisThickness={0}
      xAxisColor={colors.border}
      xAxisLabelsHeight={0}
      rulesColor={colors.border}
      rulesType="solid"
      disableScroll
      disablePress
    />
  );
}

function DayLabels({ days }: { days: string[] }) {
  const { formatDay } = useFormatters();
  const isWeek = days.length <= MAX_LABELLED_DAY_COUNT;
  const labelledDays = isWeek ? days : [...days.slice(0, 1), ...days.slice(-1)];

  return (
    <View style={styles.days}>
      {labelledDays.map((day) => (
        <Text key={day} variant="caption" color="muted" style={isWeek && styles.weekday}>
          {formatDay(day, isWeek ? 'weekday' : 'short')}
        </Text>
      ))}
    </View>
  );
}

export function VisitsByDay({ dayCounts }: { dayCounts: DayCounts[] }) {
  const { t } = useTranslation('review');
  const { formatNumber } = useFormatters();
  const [width, setWidth] = useState(0);
  const legend = SERIES_NAMES.map((name) => ({
    name,
    total: sumValues(dayCounts.map((counts) => counts[name])),
  })).filter(({ total }) => total > 0);

  return (
    <>
      <SectionTitle>{t('statistics.byDay')}</SectionTitle>
      <Card>
        <View
          accessible
          role="img"
          aria-label={t('statistics.byDay')}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <DayChart dayCounts={dayCounts} width={width} />}
          <DayLabels days={dayCounts.map(({ day }) => day)} />
        </View>
        <View style={styles.legend}>
          {legend.map(({ name, total }) => (
            <View key={name} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: SERIES_COLORS[name] }]} />
              <Text variant="caption" color="muted">
                {t(`series.${name}`)}
              </Text>
              <Text variant="label" isTabular>
                {formatNumber(total)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  axisText: { ...typography.caption, color: colors.muted },
  days: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: Y_AXIS_WIDTH },
  weekday: { flex: 1, textAlign: 'center' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
});
