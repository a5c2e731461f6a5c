import { Group } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Icon } from '../components/Icon';

export function OfflineStrip() {
  const { t } = useTranslation();
  if (useNetwork().online) return null;
  return (
    <Group role="status" bg="warning.1" c="warning" fw={500} gap="xs" px={28} py="xs" wrap="nowrap">
      <Icon path={mdiCloudOffOutline} size={18} />
      {t('offline')}
    </Group>
  );
}
