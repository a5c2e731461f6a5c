import { Group, Stack, Text } from '@mantine/core';
import { getDay } from '@shelfroute/core/days';
import type { Device, User } from '@shelfroute/core/records/user';
import { useTranslation } from 'react-i18next';

import { ToneLabel } from '../../components/ToneLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';

/** One line per phone: when it last reached the server, and what it still had to send then. */
export function DeviceStatuses({ user, devices }: { user: User; devices: Device[] }) {
  const { t } = useTranslation('users');
  const { time_zone } = useSession().organisation;
  const { formatDateTime, formatTime } = useFormatters();
  const today = useToday();

  if (devices.length === 0)
    return (
      <Text size="sm" c="dimmed">
        {user.role === 'worker' ? t('sync.never') : '–'}
      </Text>
    );

  return (
    <Stack gap={4}>
      {devices.map(({ id, last_sync_at, unsent_count }) => (
        <Group key={id} gap="xs" style={{ rowGap: 0 }}>
          <Text size="sm" className="tabular">
            {getDay(last_sync_at, time_zone) === today
              ? t('sync.today', { time: formatTime(last_sync_at) })
              : formatDateTime(last_sync_at)}
          </Text>
          {unsent_count > 0 ? (
            <ToneLabel tone="warning">{t('sync.unsent', { total: unsent_count })}</ToneLabel>
          ) : (
            <Text size="xs" c="dimmed">
              {t('sync.allSent')}
            </Text>
          )}
        </Group>
      ))}
    </Stack>
  );
}
