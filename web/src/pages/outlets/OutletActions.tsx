import { Button, Group } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { archiveOutletContract, reviewOutletContract } from '@shelfroute/core/callables/outlets';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { useCallable } from '../../hooks/useCallable';
import { useConfirm } from '../../hooks/useConfirm';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { getOutletCategory } from './outletCategories';

export function OutletActions({ outlet, onApproved }: { outlet: Outlet; onApproved: () => void }) {
  const { id: outlet_id, name } = outlet;
  const { t } = useTranslation(['outlets', 'common']);
  const [, setParameters] = useUrlParameters();
  const confirm = useConfirm();
  const review = useCallable(reviewOutletContract, {
    successMessage: t('approve.done', { name }),
    onSuccess: onApproved,
  });
  const archive = useCallable(archiveOutletContract, {
    successMessage: (_, { is_archived }) =>
      t(is_archived ? 'archive.done' : 'restore.done', { name }),
  });
  const category = getOutletCategory(outlet);

  function requestArchival() {
    confirm({
      title: t('archive.title'),
      message: t('archive.message', { name }),
      confirmLabel: t('archive.action'),
      isDestructive: true,
      onConfirm: () => archive.mutate({ outlet_id, is_archived: true }),
    });
  }

  if (category === 'merged') return null;
  return (
    <Group gap="xs">
      {category === 'pending' && (
        <>
          <Button
            leftSection={<Icon path={mdiCheck} size={18} />}
            loading={review.isPending}
            onClick={() => review.mutate({ outlet_id, decision: 'approved', comment: '' })}
          >
            {t('approve.action')}
          </Button>
          <Button variant="default" onClick={() => setParameters({ action: 'reject' })}>
            {t('reject.action')}
          </Button>
        </>
      )}
      <Button variant="default" onClick={() => setParameters({ action: 'edit' })}>
        {t('common:action.edit')}
      </Button>
      <Button variant="default" onClick={() => setParameters({ action: 'merge' })}>
        {t('merge.action')}
      </Button>
      {category === 'approved' && (
        <Button variant="default" loading={archive.isPending} onClick={requestArchival}>
          {t('archive.action')}
        </Button>
      )}
      {category === 'archived' && (
        <Button
          variant="default"
          loading={archive.isPending}
          onClick={() => archive.mutate({ outlet_id, is_archived: false })}
        >
          {t('restore.action')}
        </Button>
      )}
    </Group>
  );
}
