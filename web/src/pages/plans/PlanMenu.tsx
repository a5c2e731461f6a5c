import { mdiDeleteOutline, mdiPause, mdiPlayOutline } from '@mdi/js';
import { deletePlanContract, savePlanContract } from '@shelfroute/core/callables/tasks';
import { MINUTE_MS } from '@shelfroute/core/days';
import type { Plan } from '@shelfroute/core/records/plan';
import { useTranslation } from 'react-i18next';

import { RowMenu } from '../../components/RowMenu';
import { useCallable } from '../../hooks/useCallable';
import { useConfirm } from '../../hooks/useConfirm';

interface PlanMenuProps {
  plan: Plan;
  workerName: string;
  onEdit: () => void;
}

export function PlanMenu({ plan, workerName, onEdit }: PlanMenuProps) {
  const { t } = useTranslation(['plans', 'common']);
  const confirm = useConfirm();
  const savePlan = useCallable(savePlanContract, {
    timeoutMs: MINUTE_MS,
    successMessage: (_response, { is_paused }) => t(is_paused ? 'pausedMessage' : 'resumedMessage'),
  });
  const deletePlan = useCallable(deletePlanContract, {
    timeoutMs: MINUTE_MS,
    successMessage: t('deleted'),
  });

  const togglePause = () =>
    savePlan.mutate(savePlanContract.request.parse({ ...plan, is_paused: !plan.is_paused }));
  const confirmDeletion = () =>
    confirm({
      title: t('deleteTitle', { worker: workerName }),
      message: t('deleteMessage'),
      confirmLabel: t('common:action.delete'),
      isDestructive: true,
      onConfirm: () => deletePlan.mutate({ plan_id: plan.id }),
    });

  return (
    <RowMenu
      label={t('actions', { worker: workerName })}
      onEdit={onEdit}
      actions={[
        plan.is_paused
          ? { label: t('resume'), icon: mdiPlayOutline, onClick: togglePause }
          : { label: t('pause'), icon: mdiPause, onClick: togglePause },
        {
          label: t('common:action.delete'),
          icon: mdiDeleteOutline,
          isDestructive: true,
          onClick: confirmDeletion,
        },
      ]}
    />
  );
}
