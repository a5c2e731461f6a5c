import { type ComboboxData, Select } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import classes from './Filter.module.css';
import { Icon } from './Icon';

const MAX_VISIBLE_OPTION_COUNT = 250;

interface FilterSelectProps {
  /** The accessible name. */
  label: string;
  /** Shown while no value is chosen, such as "All regions". */
  placeholder: string;
  /** A path from `@mdi/js`. */
  icon: string;
  data: ComboboxData;
  value: string | null;
  onChange: (value: string | null) => void;
  width?: number | string;
}

export function FilterSelect({ label, icon, width = 180, onChange, ...props }: FilterSelectProps) {
  const { t } = useTranslation();
  return (
    <Select
      {...props}
      aria-label={label}
      w={width}
      classNames={{ input: classes.input }}
      leftSection={<Icon path={icon} size={18} />}
      comboboxProps={{ width: 260, position: 'bottom-start', withinPortal: false }}
      searchable
      clearable
      clearSectionMode="clear"
      limit={MAX_VISIBLE_OPTION_COUNT}
      nothingFoundMessage={t('filter.noMatch')}
      onChange={(value) => onChange(value)}
    />
  );
}
