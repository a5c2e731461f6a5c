import type { MantineThemeOverride } from '@mantine/core';
import type { TFunction } from 'i18next';

/** Gives translated accessible names to the icon buttons that Mantine renders by itself. */
export function createLabelTheme(t: TFunction): MantineThemeOverride {
  const closeButtonProps = { 'aria-label': t('action.close') };
  const ariaLabels = {
    previousMonth: t('filter.previousMonth'),
    nextMonth: t('filter.nextMonth'),
  };
  return {
    components: {
      Modal: { defaultProps: { closeButtonProps } },
      Drawer: { defaultProps: { closeButtonProps } },
      Notification: { defaultProps: { closeButtonProps, withBorder: true } },
      InputClearButton: { defaultProps: { 'aria-label': t('action.clear') } },
      DateInput: { defaultProps: { ariaLabels } },
      DatePickerInput: { defaultProps: { ariaLabels } },
    },
  };
}
