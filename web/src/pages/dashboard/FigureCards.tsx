import { Group, Paper, Text } from '@mantine/core';
import { type Figure, type FigureChange, getFigures } from '@shelfroute/core/figures';
import type { TaskTotals } from '@shelfroute/core/records/workerStats';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { ToneLabel } from '../../components/ToneLabel';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScopeFilterValues } from '../../hooks/useScopeFilters';
import { useSession } from '../../hooks/useSession';
import classes from './Dashboard.module.css';
import { getFigureLink } from './recordLinks';

function ChangeLabel({ change }: { change: FigureChange | null }) {
  const { t } = useTranslation('dashboard');
  const { formatNumber } = useFormatters();
  const arrow = change?.amount ? (change.amount > 0 ? '↑ ' : '↓ ') : '';
  return (
    <Group gap={4} h={24} wrap="nowrap">
      {change && (
        <ToneLabel tone={change.tone}>
          {arrow + t(`change.${change.unit}`, { amount: formatNumber(Math.abs(change.amount)) })}
        </ToneLabel>
      )}
      <Text span size="xs" c="dimmed">
        {t(change ? 'change.previous' : 'change.none')}
      </Text>
    </Group>
  );
}

interface FigureCardsProps {
  current: TaskTotals;
  previous: TaskTotals;
  filters: ScopeFilterValues;
}

export function FigureCards({ current, previous, filters }: FigureCardsProps) {
  const { t } = useTranslation('dashboard');
  const { formatNumber } = useFormatters();
  const { currency } = useSession().organisation;

  function formatFigure({ name, value }: Figure): [text: string, unit?: string] {
    if (value === null) return ['–'];
    switch (name) {
      case 'visits_done':
        return [
          formatNumber(value),
          t('ofPlanned', { planned: formatNumber(current.planned_count) }),
        ];
      case 'on_time_rate':
        return [`${value}%`];
      case 'average_visit':
        return [formatNumber(value), t('minutesUnit')];
      case 'orders_total':
        return [formatNumber(Math.round(value / 100)), currency];
      case 'out_of_stock':
        return [formatNumber(value)];
    }
  }

  return (
    <Group align="stretch">
      {getFigures(current, previous).map((figure) => {
        const [text, unit] = formatFigure(figure);
        return (
          <Paper
            key={figure.name}
            component={Link}
            to={getFigureLink(figure.name, filters)}
            title={t(`figureHint.${figure.name}`)}
            className={classes.figure}
            withBorder
            p="md"
          >
            <Text size="sm" c="dimmed">
              {t(`figure.${figure.name}`)}
            </Text>
            <Text size="sm" c="dimmed" fw={500} mb={2}>
              <Text span size="xl" fw={700} lh={1.3} c="black">
                {text}
              </Text>{' '}
              {unit}
            </Text>
            <ChangeLabel change={figure.change} />
          </Paper>
        );
      })}
    </Group>
  );
}
