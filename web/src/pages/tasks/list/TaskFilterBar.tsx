import { Group } from '@mantine/core';
import { mdiFilterVariant } from '@mdi/js';
import { TASK_STATUSES } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';

import { FilterSelect } from '../../../components/FilterSelect';
import { OutletFilter } from '../../../components/OutletFilter';
import { ScopeFilters } from '../../../components/ScopeFilters';
import { SearchFilter } from '../../../components/SearchFilter';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import { TASK_RESULTS, type TaskFilters } from '../taskQuery';

export function TaskFilterBar({ filters }: { filters: TaskFilters }) {
  const { t } = useTranslation(['tasks', 'domain']);
  const [, setParameters] = useUrlParameters();

  function changeStatus(value: string | null) {
    const isResult = TASK_RESULTS.some((result) => result === value);
    setParameters({ status: isResult ? null : value, result: isResult ? value : null, page: null });
  }

  return (
    <Group gap="sm">
      {filters.outletId ? (
        <OutletFilter
          value={filters.outletId}
          onChange={(outlet) => setParameters({ outlet, page: null })}
        />
      ) : (
        <SearchFilter label={t('search')} width={212} />
      )}
      <ScopeFilters filters={filters} />

      <FilterSelect
        label={t('column.status')}
        placeholder={t('filter.allStatuses')}
        icon={mdiFilterVariant}
        value={filters.status ?? filters.result ?? null}
        onChange={changeStatus}
        data={[
          {
            group: t('column.status'),
            items: TASK_STATUSES.map((value) => ({ value, label: t(`domain:status.${value}`) })),
          },
          {
            group: t('filter.result'),
            items: TASK_RESULTS.map((value) => ({ value, label: t(`result.${value}`) })),
          },
        ]}
      />
    </Group>
  );
}
