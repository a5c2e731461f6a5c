import { Select, type SelectProps } from '@mantine/core';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { useSession } from '../hooks/useSession';

/** A form field that offers the regions which the user manages. */
export function RegionSelect(props: Omit<SelectProps, 'data' | 'label'>) {
  const { t } = useTranslation();
  const { user, organisation } = useSession();
  const { formatRegion } = useFormatters();
  const regions = user.region ? [user.region] : [...organisation.regions, UNASSIGNED_REGION];
  return (
    <Select
      label={t('filter.region')}
      data={regions.map((region) => ({ value: region, label: formatRegion(region) }))}
      allowDeselect={false}
      {...props}
    />
  );
}
