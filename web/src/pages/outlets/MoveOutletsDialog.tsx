import { Progress, Select, Text } from '@mantine/core';
import { callFunction } from '@shelfroute/client/callFunction';
import { saveOutletContract } from '@shelfroute/core/callables/outlets';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormModal } from '../../components/FormModal';
import { useDependencies } from '../../hooks/useDependencies';
import { useSession } from '../../hooks/useSession';
import { notifyError, notifySuccess } from '../../notifications';

interface MoveOutletsDialogProps {
  outlets: Outlet[];
  onClose: () => void;
}

export function MoveOutletsDialog({ outlets, onClose }: MoveOutletsDialogProps) {
  const { t } = useTranslation(['outlets', 'common']);
  const { functions } = useDependencies();
  const { regions } = useSession().organisation;
  const [region, setRegion] = useState(regions[0] ?? '');
  const [movedCount, setMovedCount] = useState(0);
  const count = outlets.length;

  const move = useMutation({
    // One at a time, because each move updates the organisation's `outlets_version`.
    mutationFn: async () => {
      for (const outlet of outlets.slice(movedCount)) {
        await callFunction(functions, saveOutletContract, { ...outlet, region });
        setMovedCount((previousCount) => previousCount + 1);
      }
    },
    onSuccess: () => {
      notifySuccess(t('move.done', { count, region }));
      onClose();
    },
    onError: notifyError,
  });

  return (
    <FormModal
      title={t('move.title')}
      submitLabel={t('move.submit')}
      isDirty={false}
      isPending={move.isPending}
      onSubmit={(event) => {
        event.preventDefault();
        move.mutate();
      }}
      onClose={onClose}
    >
      <Text size="sm">{t('move.message', { count })}</Text>
      <Select
        label={t('common:filter.region')}
        data={regions}
        value={region}
        allowDeselect={false}
        disabled={move.isPending || movedCount > 0}
        onChange={(value) => setRegion(value ?? region)}
      />
      {!move.isIdle && <Progress aria-label={t('move.title')} value={(movedCount / count) * 100} />}
    </FormModal>
  );
}
