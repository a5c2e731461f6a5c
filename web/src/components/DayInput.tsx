import { DateInput, type DateInputProps } from '@mantine/dates';
import { mdiCalendarOutline } from '@mdi/js';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';

dayjs.extend(customParseFormat);

const TYPED_FORMATS = ['D/M/YYYY', 'DD/MM/YYYY', 'D.M.YYYY', 'DD.MM.YYYY', 'YYYY-MM-DD'];

function parseDay(text: string): string | null {
  const date = dayjs(text.trim(), TYPED_FORMATS, true);
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}

/** A `yyyy-MM-dd` value that can be typed, day first, or picked from a calendar. */
export function DayInput(props: DateInputProps) {
  const { t } = useTranslation();
  const dayFormat = t('input.dayFormat');
  return (
    <DateInput
      // The input keeps its text when only the format changes.
      key={dayFormat}
      valueFormat={dayFormat}
      dateParser={parseDay}
      leftSection={<Icon path={mdiCalendarOutline} size={18} />}
      leftSectionPointerEvents="none"
      {...props}
    />
  );
}
