import { useTranslation } from 'react-i18next';

import { Chips } from '../../components/base/Chips';
import type { LocalTask } from '../../types/records';

/** Statuses that need work come first. */
const FILTERS = [
  'all',
  'in_progress',
  'planned',
  'returned',
  'missed',
  'submitted',
  'approved',
] as const;
export type StatusFilterValue = (typeof FILTERS)[number];

export function filterTasks(tasks: LocalTask[], filter: StatusFilterValue): LocalTask[] {
  return tasks.filter((task) => filter === 'all' || task.status === filter);
}

interface Props {
  tasks: LocalTask[];
  value: StatusFilterValue;
  onChange: (value: StatusFilterValue) => void;
}

/** Offers the statuses that `tasks` have, each with its count. */
export function StatusFilter({ tasks, value, onChange }: Props) {
  const { t } = useTranslation(['today', 'domain']);
  const options = FILTERS.flatMap((filter) => {
    const taskCount = filterTasks(tasks, filter).length;
    const name = filter === 'all' ? t('filter.all') : t(`domain:status.${filter}`);
    return taskCount > 0 || filter === value
      ? { value: filter, label: `${name} ${taskCount}` }
      : [];
  });

  return <Chips label={t('filter.label')} options={options} value={value} onChange={onChange} />;
}
