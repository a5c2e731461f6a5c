import { type Figure, type FigureChange, getFigures } from '@shelfroute/core/figures';
import type { TaskTotals } from '@shelfroute/core/records/workerStats';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/base/Card';
import { ProgressBar } from '../../components/base/ProgressBar';
import { Label } from '../../components/base/StatusLabel';
import { Text } from '../../components/base/Text';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';

function ChangeLabel({ change: { amount, unit, tone } }: { change: FigureChange }) {
  const { t } = useTranslation('review');
  const { formatNumber } = useFormatters();
  if (amount === 0) return <Label text={t('change.none')} />;
  const text = t(`change.${unit}`, { amount: formatNumber(Math.abs(amount)) });
  return <Label tone={tone} text={`${amount > 0 ? '↑' : '↓'} ${text}`} />;
}

export function FigureCards({ current, previous }: { current: TaskTotals; previous: TaskTotals }) {
  const { t } = useTranslation(['review', 'common']);
  const { formatNumber } = useFormatters();
  const { currency } = useSession().organisation;
  const figures = getFigures(current, previous);
  const planned = formatNumber(current.planned_count);

  function formatValue({ name, value }: Figure): string {
    if (value === null) return '–';
    switch (name) {
      case 'visits_done':
        return t('statistics.doneOfPlanned', { done: formatNumber(value), planned });
      case 'on_time_rate':
        return `${value}%`;
      case 'average_visit':
        return t('common:duration.minutes', { minutes: value });
      case 'orders_total':
        return formatNumber(Math.round(value / 100));
      case 'out_of_stock':
        return formatNumber(value);
    }
  }

  return (
    <View style={styles.grid}>
      {figures.map((figure) => {
        const isMain = figure.name === 'visits_done';
        const label = t(`figure.${figure.name}`, { currency });
        return (
          <Card key={figure.name} style={[styles.card, isMain && styles.fullWidth]}>
            <Text color="muted">{label}</Text>
            <View style={isMain ? styles.valueRow : styles.valueColumn}>
              <Text variant={isMain ? 'display' : 'title'} isTabular>
                {formatValue(figure)}
              </Text>
              {figure.change && <ChangeLabel change={figure.change} />}
            </View>
            {isMain && (
              <ProgressBar
                label={label}
                fraction={current.done_count / (current.planned_count || 1)}
              />
            )}
          </Card>
        );
      })}
      {figures.some(({ change }) => change) && (
        <Text variant="caption" color="muted" style={styles.fullWidth}>
          {t('change.explanation')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs, justifyContent: 'space-between' },
  fullWidth: { flexBasis: '100%' },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  valueColumn: { alignItems: 'flex-start', gap: spacing.xs },
});
