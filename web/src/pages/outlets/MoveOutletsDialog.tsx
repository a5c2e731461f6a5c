import { Progress, Select, Text } from '@mantine/core';
import { saveOutletContract } from '@shelfroute/core/callables/outlets';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormModal } from '../../components/FormModal';
import { useBatchCallable } from '../../hooks/useBatchCallable';
import { useSession } from '../../hooks/useSession';
import { notifyError, notifySuccess } from '../../notifications';

interface MoveOutletsDialogProps {
  /** Live, so that a second attempt sends only the outlets that have not moved yet. */
  outlets: Outlet[];
  onClose: () => void;
}

export function MoveOutletsDialog({ outlets, onClose }: MoveOutletsDialogProps) {
  const { t } = useTranslation(['outlets', 'common']);
  const { regions } = useSession().organisation;
  const [region, setRegion] = useState(regions[0] ?? '');
  const move = useBatchCallable(saveOutletContract);
  const count = move.isPending ? move.variables.length : outlets.length;

  function moveOutlets() {
    move.mutate(
      outlets.map((outlet) => ({ ...outlet, region })),
      {
        onSuccess: () => {
          notifySuccess(t('move.done', { count, region }));
          onClose();
        },
        onError: notifyError,
      },
    );
  }

  return (
    <FormModal
      title={t('move.title')}
      submitLabel={t('move.submit')}
      isDirty={false}
      isPending={move.isPending}
      onSubmit={(event) => {
        event.preventDefault();
        moveOutlets();
      }}
      onClose={onClose}
    >
      <Text size="sm">{t('move.message', { count })}</Text>
      <Select
        label={t('common:filter.region')}
        data={regions}
        value={region}
        allowDeselect={false}
        disabled={move.isPending}
        onChange={(value) => setRegion(value ?? region)}
      />
      {move.isPending && (
        <Progress aria-label={t('move.title')} value={(move.completedCount / count) * 100} />
      )}
    </FormModal>
  );
}
