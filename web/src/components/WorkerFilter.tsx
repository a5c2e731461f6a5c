import { mdiAccountOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { useUsers } from '../directories/useUsers';
import { FilterSelect } from './FilterSelect';

interface WorkerFilterProps {
  value: string | null;
  onChange: (workerId: string | null) => void;
  /** Limits the options to the workers of this region. */
  region: string | null;
  width?: number | string;
}

export function WorkerFilter({ region, ...props }: WorkerFilterProps) {
  const { t } = useTranslation();
  const workers = useUsers().data?.filter((user) => user.role === 'worker') ?? [];
  return (
    <FilterSelect
      width={192}
      {...props}
      label={t('filter.worker')}
      placeholder={t('filter.allWorkers')}
      icon={mdiAccountOutline}
      data={workers
        .filter((worker) => !region || worker.region === region || worker.id === props.value)
        .map((worker) => ({ value: worker.id, label: worker.full_name }))}
    />
  );
}
