import { mdiCalendarBlankOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { CreateButton } from '../../../components/CreateButton';
import { EmptyState } from '../../../components/EmptyState';
import { NoMatchState } from '../../../components/NoMatchState';
import type { TaskFilters } from '../taskQuery';

const FILTER_NAMES = ['search', 'region', 'worker', 'outlet', 'status', 'result'];

export function NoTasks({ filters }: { filters: TaskFilters }) {
  const { t } = useTranslation('tasks');
  const { search, region, workerId, outletId, status, result } = filters;

  return [search, region, workerId, outletId, status, result].some(Boolean) ? (
    <NoMatchState message={t('empty.noMatch')} filterNames={FILTER_NAMES} />
  ) : (
    <EmptyState
      icon={mdiCalendarBlankOutline}
      message={t('empty.noTasks')}
      action={<CreateButton label={t('empty.action')} />}
    />
  );
}
