import { Select, type SelectProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { useUsers } from '../../../directories/useUsers';
import { useFormatters } from '../../../hooks/useFormatters';
import { getErrorMessage } from '../../../locales/getErrorMessage';

export function WorkerSelect({
  withDeactivated,
  error,
  ...props
}: SelectProps & { withDeactivated?: boolean }) {
  const { t } = useTranslation(['tasks', 'common']);
  const { formatRegion } = useFormatters();
  const usersQuery = useUsers();
  const workers = (usersQuery.data ?? []).filter(
    ({ id, role, active }) =>
      id === props.value || (role === 'worker' && (active || withDeactivated)),
  );

  return (
    <Select
      label={t('field.worker')}
      placeholder={t('field.chooseWorker')}
      searchable
      allowDeselect={false}
      nothingFoundMessage={workers.length > 0 ? t('common:filter.noMatch') : t('field.noWorkers')}
      loading={!usersQuery.data && !usersQuery.error}
      error={usersQuery.error ? getErrorMessage(usersQuery.error) : error}
      data={workers.map(({ id, full_name, region }) => ({
        value: id,
        label: `${full_name} · ${formatRegion(region)}`,
      }))}
      {...props}
    />
  );
}
