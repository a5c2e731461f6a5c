import { mdiMapOutline } from '@mdi/js';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { useSession } from '../hooks/useSession';
import { FilterSelect } from './FilterSelect';

interface RegionFilterProps {
  value: string | null;
  onChange: (region: string | null) => void;
  width?: number | string;
}

/** Renders nothing for a regional manager, or in an organisation that uses no regions. */
export function RegionFilter(props: RegionFilterProps) {
  const { t } = useTranslation();
  const { user, organisation } = useSession();
  const { formatRegion } = useFormatters();
  if (user.region || organisation.regions.length === 0) return null;

  return (
    <FilterSelect
      {...props}
      label={t('filter.region')}
      placeholder={formatRegion(null)}
      icon={mdiMapOutline}
      data={[...organisation.regions, UNASSIGNED_REGION].map((region) => ({
        value: region,
        label: formatRegion(region),
      }))}
    />
  );
}
