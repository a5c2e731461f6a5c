import { Button } from '@mantine/core';
import { mdiCalendarBlankOutline, mdiFilterOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import type { TaskFilters } from '../taskQuery';

const NO_FILTERS = {
  region: null,
  worker: null,
  outlet: null,
  status: null,
  result: null,
  page: null,
};

export function NoTasks({ filters }: { filters: TaskFilters }) {
  const { t } = useTranslation(['tasks', 'common']);
  const [, setParameters] = useUrlParameters();
  const { region, workerId, outletId, status, result } = filters;

  return [region, workerId, outletId, status, result].some(Boolean) ? (
    <EmptyState
      icon={mdiFilterOffOutline}
      message={t('empty.noMatch')}
      action={
        <Button variant="default" onClick={() => setParameters(NO_FILTERS)}>
          {t('common:action.clearFilters')}
        </Button>
      }
    />
  ) : (
    <EmptyState
      icon={mdiCalendarBlankOutline}
      message={t('empty.noTasks')}
      action={<Button onClick={() => setParameters({ create: '1' })}>{t('empty.action')}</Button>}
    />
  );
}
