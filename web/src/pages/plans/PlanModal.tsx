import { Chip, Group, Input, Select, Text } from '@mantine/core';
import { savePlanContract } from '@shelfroute/core/callables/tasks';
import { MINUTE_MS } from '@shelfroute/core/days';
import type { Outlet } from '@shelfroute/core/records/outlet';
import {
  MAX_PLAN_OUTLET_COUNT,
  type Plan,
  PLAN_HORIZON_DAY_COUNT,
} from '@shelfroute/core/records/plan';
import { range } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayInput } from '../../components/DayInput';
import { FormModal } from '../../components/FormModal';
import { TimeOfDayInput } from '../../components/TimeOfDayInput';
import { OutletMultiSelect } from '../../directories/OutletMultiSelect';
import { isActiveOutlet } from '../../directories/useOutlets';
import { useUsers } from '../../directories/useUsers';
import { useCallable } from '../../hooks/useCallable';
import { useToday } from '../../hooks/useToday';
import { DEFAULT_TIMES } from '../tasks/forms/taskValues';
import { useValidatedForm } from '../tasks/forms/useValidatedForm';
import { WorkerSelect } from '../tasks/forms/WorkerSelect';
import { WorkFields } from '../tasks/forms/WorkFields';
import { INITIAL_WORK_VALUES, toWorkDetails } from '../tasks/forms/workValues';
import { getPlanErrors, type PlanValues } from './planValues';
import { usePlanText } from './usePlanText';

const ISO_WEEKDAYS = range(1, 8);
const INTERVALS_IN_WEEKS = range(1, 13);

/** Edits `plan`, or creates one when it is null. */
export function PlanModal({ plan, onClose }: { plan: Plan | null; onClose: () => void }) {
  const { t } = useTranslation(['plans', 'tasks', 'common']);
  const { formatWeekday, formatInterval } = usePlanText();
  const today = useToday();
  const [id] = useState(() => plan?.id ?? crypto.randomUUID());
  const form = useValidatedForm<PlanValues>(
    plan ?? {
      ...INITIAL_WORK_VALUES,
      ...DEFAULT_TIMES,
      assignee_id: null,
      outlet_ids: [],
      weekdays: [],
      interval_weeks: 1,
      start_day: today,
      is_paused: false,
    },
    getPlanErrors,
  );
  const worker = useUsers().data?.find((user) => user.id === form.getValues().assignee_id);
  const isSelectable = useCallback(
    (outlet: Outlet) => isActiveOutlet(outlet) && (!worker || outlet.region === worker.region),
    [worker],
  );
  const savePlan = useCallable(savePlanContract, {
    isErrorInline: true,
    timeoutMs: MINUTE_MS,
    successMessage: t('saved'),
    onSuccess: onClose,
  });
  const submitPlan = form.onSubmit((values) =>
    savePlan.mutate(savePlanContract.request.parse({ ...values, ...toWorkDetails(values), id })),
  );

  return (
    <FormModal
      title={plan ? t('editTitle') : t('create')}
      size={640}
      submitLabel={t('common:action.save')}
      isDirty={form.isDirty()}
      isPending={savePlan.isPending}
      error={savePlan.error}
      onSubmit={submitPlan}
      onClose={onClose}
    >
      <WorkerSelect {...form.getInputProps('assignee_id')} />
      <OutletMultiSelect
        label={t('tasks:field.outlets')}
        description={t('outletsHint')}
        isSelectable={isSelectable}
        maxCount={MAX_PLAN_OUTLET_COUNT}
        {...form.getInputProps('outlet_ids')}
      />
      <Input.Wrapper label={t('weekdays')} labelElement="div" error={form.errors.weekdays}>
        <Chip.Group
          multiple
          value={form.getValues().weekdays.map(String)}
          onChange={(weekdays) => form.setFieldValue('weekdays', weekdays.toSorted().map(Number))}
        >
          <Group role="group" aria-label={t('weekdays')} gap="xs" mb={4}>
            {ISO_WEEKDAYS.map((weekday) => (
              <Chip key={weekday} value={String(weekday)} radius="sm">
                {formatWeekday(weekday)}
              </Chip>
            ))}
          </Group>
        </Chip.Group>
      </Input.Wrapper>
      <Group gap="sm" align="flex-start">
        <Select
          label={t('repeat')}
          flex="3 1 170px"
          allowDeselect={false}
          data={INTERVALS_IN_WEEKS.map((value) => ({ value, label: formatInterval(value) }))}
          {...form.getInputProps('interval_weeks')}
        />
        <DayInput label={t('startDay')} flex="3 1 130px" {...form.getInputProps('start_day')} />
        <TimeOfDayInput
          label={t('timeFrom')}
          flex="1 1 84px"
          {...form.getInputProps('time_from')}
        />
        <TimeOfDayInput label={t('timeTo')} flex="1 1 84px" {...form.getInputProps('time_to')} />
      </Group>
      <WorkFields form={form} />
      <Text size="xs" c="dimmed">
        {t('horizon', { dayCount: PLAN_HORIZON_DAY_COUNT })}
      </Text>
    </FormModal>
  );
}
