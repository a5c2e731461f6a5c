import { Group } from '@mantine/core';
import type { Task } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';

import { StatusLabel } from '../../components/StatusLabel';
import { ToneLabel } from '../../components/ToneLabel';

export function TaskLabels({ task: { status, result, origin } }: { task: Task }) {
  const { t } = useTranslation('tasks');
  return (
    <Group gap={4}>
      <StatusLabel status={status} />
      {result?.outcome === 'not_possible' && (
        <ToneLabel tone="warning">{t('result.not_possible')}</ToneLabel>
      )}
      {result?.outcome === 'completed' && result.is_late && (
        <ToneLabel tone="warning">{t('result.late')}</ToneLabel>
      )}
      {origin === 'unplanned' && <ToneLabel tone="primary">{t('result.unplanned')}</ToneLabel>}
    </Group>
  );
}
