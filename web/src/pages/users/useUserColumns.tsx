import { Text } from '@mantine/core';
import { queryManaged } from '@shelfroute/client/queries';
import type { User } from '@shelfroute/core/records/user';
import type { Tone } from '@shelfroute/core/theme';
import { orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { createActionsColumn } from '../../components/actionsColumn';
import type { Column } from '../../components/DataTable';
import { ToneLabel } from '../../components/ToneLabel';
import { TwoLineText } from '../../components/TwoLineText';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useSession';
import { DeviceStatuses } from './DeviceStatuses';
import { UserActionsMenu } from './UserActionsMenu';

/** Every reinstallation counts as a new phone, so only a user's most recent ones are listed. */
const MAX_DEVICE_COUNT = 3;
const STATUS_TONES = {
  active: 'success',
  invited: 'review',
  deactivated: 'muted',
} satisfies Record<string, Tone>;

function getUserStatus(user: User): keyof typeof STATUS_TONES {
  if (!user.active) return 'deactivated';
  return user.last_sign_in_at === null ? 'invited' : 'active';
}

export function useUserColumns(): Column<User>[] {
  const { t } = useTranslation(['users', 'domain']);
  const session = useSession();
  const { formatRegion } = useFormatters();
  const devicesQuery = useLiveQuery(queryManaged(session, 'devices'));
  const devices = orderBy(devicesQuery.data ?? [], ['last_sync_at'], ['desc']);
  const listDevices = (user: User) =>
    devices.filter((device) => device.owner_id === user.id).slice(0, MAX_DEVICE_COUNT);

  const columns: Column<User>[] = [
    {
      key: 'name',
      header: t('field.full_name'),
      render: (user) => <TwoLineText primary={user.full_name} secondary={user.email} />,
      getSortValue: (user) => user.full_name,
    },
    {
      key: 'role',
      header: t('column.roleAndRegion'),
      width: '23%',
      render: (user) => (
        <>
          <Text size="sm" truncate>
            {t(`domain:role.${user.role}`)}
          </Text>
          <Text size="xs" c="dimmed" truncate>
            {formatRegion(user.region)}
          </Text>
        </>
      ),
      getSortValue: (user) => `${user.role} ${formatRegion(user.region)}`,
    },
    {
      key: 'status',
      header: t('column.status'),
      width: 112,
      render: (user) => {
        const status = getUserStatus(user);
        return <ToneLabel tone={STATUS_TONES[status]}>{t(`status.${status}`)}</ToneLabel>;
      },
      getSortValue: getUserStatus,
    },
    {
      key: 'sync',
      header: t('column.lastSync'),
      width: '24%',
      render: (user) => {
        if (devicesQuery.error) return t('sync.unavailable');
        return devicesQuery.data && <DeviceStatuses user={user} devices={listDevices(user)} />;
      },
      getSortValue: (user) => listDevices(user)[0]?.last_sync_at ?? null,
    },
  ];
  const actionsColumn = createActionsColumn<User>((user) => <UserActionsMenu user={user} />);
  return session.user.role === 'admin' ? [...columns, actionsColumn] : columns;
}
