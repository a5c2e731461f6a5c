import { ActionIcon, Button, Group, Text } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { addDays, type DayRange, getWeekStart } from '@shelfroute/core/days';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';

export function WeekSwitcher({
  week,
  onChange,
}: {
  week: DayRange;
  onChange: (week: DayRange) => void;
}) {
  const { t } = useTranslation(['tasks', 'common']);
  const { formatDayRange } = useFormatters();
  const today = useToday();
  const showWeek = (monday: string) => onChange({ from: monday, to: addDays(monday, 6) });
  const renderArrow = (label: string, path: string, dayCount: number) => (
    <ActionIcon
      variant="default"
      size={40}
      aria-label={label}
      onClick={() => showWeek(addDays(week.from, dayCount))}
    >
      <Icon path={path} />
    </ActionIcon>
  );

  return (
    <Group gap="xs" mr="auto">
      {renderArrow(t('board.previousWeek'), mdiChevronLeft, -7)}
      {renderArrow(t('common:filter.nextWeek'), mdiChevronRight, 7)}
      <Button variant="default" onClick={() => showWeek(getWeekStart(today))}>
        {t('common:filter.today')}
      </Button>
      <Text fw={600} ml={4} role="status">
        {formatDayRange(week)}
      </Text>
    </Group>
  );
}
