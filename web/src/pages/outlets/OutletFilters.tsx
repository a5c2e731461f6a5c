import { Group, SegmentedControl } from '@mantine/core';
import { mdiStorefrontOutline } from '@mdi/js';
import { OUTLET_TYPES } from '@shelfroute/core/records/outlet';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '../../components/CategoryChips';
import { FilterSelect } from '../../components/FilterSelect';
import { RegionFilter } from '../../components/RegionFilter';
import { SearchFilter } from '../../components/SearchFilter';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { OUTLET_CATEGORIES, type OutletCategory } from './outletCategories';

interface OutletFiltersProps {
  category: OutletCategory;
  counts: Partial<Record<OutletCategory, number>>;
}

export function OutletFilters({ category, counts }: OutletFiltersProps) {
  const { t } = useTranslation(['outlets', 'domain']);

  const [{ region = null, type = null, view }, setParameters] = useUrlParameters();

  return (
    <>
      <Group gap="sm">
        <CategoryChips
          label={t('field.status')}
          categories={OUTLET_CATEGORIES}
          value={category}
          getLabel={(value) => t(`category.${value}`)}
          getCount={(value) => counts[value]}
        />
        <SegmentedControl
          ml="auto"
          aria-label={t('view.label')}
          value={view === 'map' ? 'map' : 'table'}
          data={[
            { value: 'table', label: t('view.table') },
            { value: 'map', label: t('view.map') },
          ]}
          onChange={(value) => setParameters({ view: value })}
        />
      </Group>
      <Group gap="sm">
        <SearchFilter label={t('search')} />
        <RegionFilter value={region} onChange={(value) => setParameters({ region: value })} />
        <FilterSelect
          label={t('field.type')}
          placeholder={t('allTypes')}
          icon={mdiStorefrontOutline}
          width={156}
          data={OUTLET_TYPES.map((value) => ({ value, label: t(`domain:outletType.${value}`) }))}
          value={type}
          onChange={(value) => setParameters({ type: value })}
        />
      </Group>
    </>
  );
}
