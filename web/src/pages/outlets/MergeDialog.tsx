import { Alert } from '@mantine/core';
import { mergeOutletsContract } from '@shelfroute/core/callables/outlets';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormModal } from '../../components/FormModal';
import { OutletSelect } from '../../directories/OutletSelect';
import { isActiveOutlet } from '../../directories/useOutlets';
import { useCallable } from '../../hooks/useCallable';
import { OutletComparison } from './OutletComparison';

interface MergeDialogProps {
  outlet: Outlet;
  other: Outlet | undefined;
  onOtherChange: (outletId: string) => void;
  onClose: () => void;
  onMerged: () => void;
}

export function MergeDialog({ outlet, other, onOtherChange, onClose, onMerged }: MergeDialogProps) {
  const { t } = useTranslation('outlets');
  const [isKeepingOutlet, setIsKeepingOutlet] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [survivor, duplicate] = isKeepingOutlet ? [outlet, other] : [other, outlet];
  const names = { survivor: survivor?.name, duplicate: duplicate?.name };
  const merge = useCallable(mergeOutletsContract, {
    isErrorInline: true,
    successMessage: t('merge.done', names),
    onSuccess: onMerged,
  });

  return (
    <FormModal
      title={t('merge.title')}
      size={800}
      submitLabel={t('merge.action')}
      isDirty={false}
      isPending={merge.isPending}
      error={merge.error}
      onSubmit={(event) => {
        event.preventDefault();
        setIsSubmitted(true);
        if (survivor && duplicate)
          merge.mutate({ survivor_id: survivor.id, duplicate_id: duplicate.id });
      }}
      onClose={onClose}
    >
      <OutletSelect
        label={t('merge.other', { name: outlet.name })}
        value={other?.id}
        error={isSubmitted && !other && t('merge.otherRequired')}
        isSelectable={(candidate) => isActiveOutlet(candidate) && candidate.id !== outlet.id}
        onChange={onOtherChange}
      />
      {other && (
        <>
          <Alert color="warning" role="status">
            {t('merge.consequence', names)}
          </Alert>
          <OutletComparison
            outlets={[outlet, other]}
            survivorId={survivor?.id}
            onSurvivorChange={(id) => setIsKeepingOutlet(id === outlet.id)}
          />
        </>
      )}
    </FormModal>
  );
}
