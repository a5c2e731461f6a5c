import { CloseButton, Group, Text } from '@mantine/core';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useTranslation } from 'react-i18next';

import { useUrlParameters } from '../../../hooks/useUrlParameters';

export function OutletHistoryNote({ outlet }: { outlet: Outlet }) {
  const { t } = useTranslation('visits');
  const [, setParameters] = useUrlParameters();
  return (
    <Group justify="space-between" gap="xs" wrap="nowrap" bg="primary.1" bdrs="sm" pl="sm" p={4}>
      <Text size="xs" fw={500} c="primary" lineClamp={3}>
        {t(outlet.merged_outlet_ids.length > 0 ? 'history.withMerged' : 'history.title', {
          outlet: outlet.name,
        })}
      </Text>
      <CloseButton
        aria-label={t('history.close')}
        onClick={() => setParameters({ outlet: null, page: null })}
      />
    </Group>
  );
}
