import { TimePicker, type TimePickerProps } from '@mantine/dates';
import { useTranslation } from 'react-i18next';

/** An `HH:mm` value on a 24-hour clock, or an empty string while it is incomplete. */
export function TimeOfDayInput({ label, ...props }: TimePickerProps & { label: string }) {
  const { t } = useTranslation();
  return (
    <TimePicker
      label={label}
      hoursInputLabel={t('input.hours', { label })}
      minutesInputLabel={t('input.minutes', { label })}
      {...props}
    />
  );
}
