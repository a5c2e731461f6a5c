import { Button, Loader } from '@mantine/core';
import { mdiCheckAll } from '@mdi/js';
import { approveVisitsContract, MAX_VISITS_PER_APPROVAL } from '@shelfroute/core/callables/visits';
import type { Visit } from '@shelfroute/core/records/visit';
import { chunk, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { useBatchCallable } from '../../../hooks/useBatchCallable';
import { useConfirm } from '../../../hooks/useConfirm';
import { notifyError, notifySuccess } from '../../../notifications';

interface BulkApproveButtonProps {
  visits: readonly Visit[];
  /** Called when the approval starts. */
  onApprove: (visitIds: string[]) => void;
}

/** Approves those of the listed `visits` that were completed and have no flag. */
export function BulkApproveButton({ visits, onApprove }: BulkApproveButtonProps) {
  const { t } = useTranslation('visits');
  const confirm = useConfirm();
  const approveVisits = useBatchCallable(approveVisitsContract);
  const visitIds = visits
    .filter(({ is_flagged, outcome }) => !is_flagged && outcome === 'completed')
    .map(({ id }) => id);
  if (visitIds.length < 2 && !approveVisits.isPending) return null;

  function approveListedVisits() {
    onApprove(visitIds);
    const requests = chunk(visitIds, MAX_VISITS_PER_APPROVAL).map((visit_ids) => ({ visit_ids }));
    approveVisits.mutateAsync(requests).then((responses) => {
      const message = t('bulk.success', {
        count: sumBy(responses, (response) => response.approved_count),
      });
      const skippedCount = sumBy(responses, (response) => response.skipped_count);
      notifySuccess(
        skippedCount > 0 ? `${message} ${t('bulk.skipped', { total: skippedCount })}` : message,
      );
    }, notifyError);
  }

  if (approveVisits.isPending)
    return (
      <Button variant="light" leftSection={<Loader size="xs" color="muted" />} disabled>
        {t('bulk.pending')}
      </Button>
    );
  return (
    <Button
      variant="light"
      leftSection={<Icon path={mdiCheckAll} size={18} />}
      onClick={() =>
        confirm({
          title: t('bulk.title', { count: visitIds.length }),
          message: t('bulk.message'),
          confirmLabel: t('review.approve'),
          onConfirm: approveListedVisits,
        })
      }
    >
      {t('bulk.action', { total: visitIds.length })}
    </Button>
  );
}
