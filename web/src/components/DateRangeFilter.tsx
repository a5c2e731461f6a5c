import { Combobox } from '@mantine/core';
import { DatePickerInput, type DatesRangeValue } from '@mantine/dates';
import { mdiCalendarRange } from '@mdi/js';
import { addDays, type DayRange, getMonth, getWeekStart } from '@shelfroute/core/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { MAX_RANGE_DAY_COUNT } from '../hooks/useScopeFilters';
import { useToday } from '../hooks/useToday';
import classes from './Filter.module.css';
import { Icon } from './Icon';

interface DateRangeFilterProps {
  value: DayRange;
  onChange: (range: DayRange) => void;
}

export function DateRangeFilter({ value, onChange }: DateRangeFilterProps) {
  const { t } = useTranslation();
  const { formatDayRange } = useFormatters();
  const today = useToday();
  const monday = getWeekStart(today);
  // The first day picked, while the second is still to be picked.
  const [firstDay, setFirstDay] = useState<string | null>(null);

  function pickDays([from, to]: DatesRangeValue<string>) {
    setFirstDay(to ? null : from);
    if (from && to) onChange({ from, to });
  }

  const createPreset = (label: string, from: string, to: string) => ({
    label,
    value: [from, to] as [string, string],
  });

  return (
    <DatePickerInput
      type="range"
      allowSingleDateInRange
      aria-label={`${t('filter.dates')}: ${formatDayRange(value)}`}
      classNames={{ input: classes.input }}
      leftSection={<Icon path={mdiCalendarRange} size={18} />}
      leftSectionPointerEvents="none"
      rightSection={<Combobox.Chevron />}
      rightSectionPointerEvents="none"
      value={firstDay ? [firstDay, null] : [value.from, value.to]}
      valueFormatter={() => formatDayRange(value)}
      minDate={firstDay ? addDays(firstDay, 1 - MAX_RANGE_DAY_COUNT) : undefined}
      maxDate={firstDay ? addDays(firstDay, MAX_RANGE_DAY_COUNT - 1) : undefined}
      onChange={pickDays}
      presets={[
        createPreset(t('filter.today'), today, today),
        createPreset(t('filter.yesterday'), addDays(today, -1), addDays(today, -1)),
        createPreset(t('filter.thisWeek'), monday, addDays(monday, 6)),
        createPreset(t('filter.nextWeek'), addDays(monday, 7), addDays(monday, 13)),
        ...[7, 14, 30].map((dayCount) =>
          createPreset(t('filter.lastDays', { dayCount }), addDays(today, 1 - dayCount), today),
        ),
        createPreset(t('filter.thisMonth'), `${getMonth(today)}-01`, today),
      ]}
    />
  );
}
