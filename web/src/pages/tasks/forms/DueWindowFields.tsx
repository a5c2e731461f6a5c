import { Group, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useTranslation } from 'react-i18next';

import { DayInput } from '../../../components/DayInput';
import { TimeOfDayInput } from '../../../components/TimeOfDayInput';
import { useSession } from '../../../hooks/useSession';
import type { TaskValues } from './taskValues';

export function DueWindowFields({ form }: { form: UseFormReturnType<TaskValues> }) {
  const { t } = useTranslation('tasks');
  const { time_zone } = useSession().organisation;
  const { day_from, day_to } = form.getValues();

  function changeFirstDay(day: string | null) {
    if (!day) return;
    // A one-day window stays one day long.
    form.setValues({ day_from: day, day_to: day_to === day_from || day_to < day ? day : day_to });
  }

  return (
    <div>
      <Group gap="sm" align="flex-start">
        <DayInput
          label={t('field.dayFrom')}
          flex="3 1 140px"
          value={day_from}
          onChange={changeFirstDay}
        />
        <TimeOfDayInput
          label={t('field.timeFrom')}
          flex="2 1 90px"
          {...form.getInputProps('time_from')}
        />
        <DayInput label={t('field.dayTo')} flex="3 1 140px" {...form.getInputProps('day_to')} />
        <TimeOfDayInput
          label={t('field.timeTo')}
          flex="2 1 90px"
          {...form.getInputProps('time_to')}
        />
      </Group>
      <Text size="xs" c="dimmed" mt={6}>
        {t('field.timeZone', { timeZone: time_zone })}
      </Text>
    </div>
  );
}
