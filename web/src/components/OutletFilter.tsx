import { mdiStorefrontOutline } from '@mdi/js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutlets } from '../directories/useOutlets';
import { FilterSelect } from './FilterSelect';

interface OutletFilterProps {
  value: string | null;
  onChange: (outletId: string | null) => void;
  width?: number | string;
}

export function OutletFilter(props: OutletFilterProps) {
  const { t } = useTranslation();
  const outlets = useOutlets().data;
  const options = useMemo(
    () =>
      outlets
        ?.filter(({ id, status }) => status !== 'merged' || id === props.value)
        .map(({ id, name, address }) => ({
          value: id,
          label: address ? `${name}, ${address}` : name,
        })),
    [outlets, props.value],
  );
  return (
    <FilterSelect
      {...props}
      label={t('filter.outlet')}
      placeholder={t('filter.allOutlets')}
      icon={mdiStorefrontOutline}
      data={options ?? []}
    />
  );
}
