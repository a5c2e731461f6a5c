import { Group, Text } from '@mantine/core';
import { handOverTasksContract } from '@shelfroute/core/callables/tasks';
import { addDays, MINUTE_MS } from '@shelfroute/core/days';
import { PLAN_HORIZON_DAY_COUNT } from '@shelfroute/core/records/plan';
import { useTranslation } from 'react-i18next';

import { DayInput } from '../../../components/DayInput';
import { FormModal } from '../../../components/FormModal';
import { useCallable } from '../../../hooks/useCallable';
import { useToday } from '../../../hooks/useToday';
import { useValidatedForm } from './useValidatedForm';
import { WorkerSelect } from './WorkerSelect';

export function HandOverModal({ workerId, onClose }: { workerId?: string; onClose: () => void }) {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const form = useValidatedForm(
    {
      from_worker_id: workerId ?? null,
      to_worker_id: null as string | null,
      from_day: today,
      to_day: addDays(today, PLAN_HORIZON_DAY_COUNT),
    },
    ({ from_worker_id, to_worker_id, from_day, to_day }) => ({
      from_worker_id: !from_worker_id && 'worker',
      to_worker_id: to_worker_id ? to_worker_id === from_worker_id && 'sameWorker' : 'worker',
      to_day: to_day < from_day && 'dayOrder',
    }),
  );
  const handOver = useCallable(handOverTasksContract, {
    isErrorInline: true,
    timeoutMs: MINUTE_MS,
    successMessage: ({ reassigned_count, skipped_count }) => {
      const message = t('handOver.success', { count: reassigned_count });
      return skipped_count > 0
        ? `${message} ${t('handOver.skipped', { total: skipped_count })}`
        : message;
    },
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={t('handOver.title')}
      size={520}
      submitLabel={t('handOver.submit')}
      isDirty={false}
      isPending={handOver.isPending}
      error={handOver.error}
      onSubmit={form.onSubmit((values) =>
        handOver.mutate(handOverTasksContract.request.parse(values)),
      )}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t('handOver.description', { dayCount: PLAN_HORIZON_DAY_COUNT })}
      </Text>
      <WorkerSelect
        label={t('handOver.from')}
        withDeactivated
        {...form.getInputProps('from_worker_id')}
      />
      <WorkerSelect label={t('handOver.to')} {...form.getInputProps('to_worker_id')} />
      <Group gap="sm" align="flex-start" grow>
        <DayInput label={t('handOver.firstDay')} {...form.getInputProps('from_day')} />
        <DayInput label={t('handOver.lastDay')} {...form.getInputProps('to_day')} />
      </Group>
    </FormModal>
  );
}
