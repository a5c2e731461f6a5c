import { Button, Popover, Stack } from '@mantine/core';
import { mdiFilterVariant, mdiFlagOutline } from '@mdi/js';
import { REVIEW_FLAGS } from '@shelfroute/core/records/visit';
import { useTranslation } from 'react-i18next';

import { FilterSelect } from '../../../components/FilterSelect';
import { Icon } from '../../../components/Icon';
import { OutletFilter } from '../../../components/OutletFilter';
import { RegionFilter } from '../../../components/RegionFilter';
import { WorkerFilter } from '../../../components/WorkerFilter';
import { type SetUrlParameters, useUrlParameters } from '../../../hooks/useUrlParameters';
import { countActiveFilters, type VisitFilters } from '../useVisitFilters';

export function VisitFilterMenu({ filters }: { filters: VisitFilters }) {
  const { t } = useTranslation(['visits', 'domain']);
  const [, setParameters] = useUrlParameters();
  const activeCount = countActiveFilters(filters);
  const setFilters: SetUrlParameters = (changes) =>
    setParameters({ ...changes, queue: filters.queue, page: null, visit: null });

  return (
    <Popover position="bottom" width={292} radius="lg" shadow="md" trapFocus returnFocus>
      <Popover.Target>
        <Button
          variant={activeCount > 0 ? 'light' : 'default'}
          size="xs"
          h={32}
          radius="sm"
          leftSection={<Icon path={mdiFilterVariant} size={16} />}
        >
          {t('filter.action')}
          {activeCount > 0 && ` ${activeCount}`}
        </Button>
      </Popover.Target>
      <Popover.Dropdown p="md">
        <Stack gap="xs" tabIndex={-1} data-autofocus style={{ outline: 'none' }}>
          <RegionFilter
            width="100%"
            value={filters.region}
            onChange={(region) => setFilters({ region, worker: null })}
          />
          <WorkerFilter
            width="100%"
            value={filters.workerId}
            region={filters.region}
            onChange={(worker) => setFilters({ worker })}
          />
          <OutletFilter
            width="100%"
            value={filters.outletId}
            onChange={(outlet) => setFilters({ outlet })}
          />
          <FilterSelect
            width="100%"
            label={t('filter.flag')}
            placeholder={t('filter.anyFlag')}
            icon={mdiFlagOutline}
            data={REVIEW_FLAGS.map((value) => ({ value, label: t(`domain:flag.${value}`) }))}
            value={filters.flag}
            onChange={(flag) => setFilters({ flag })}
          />
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
