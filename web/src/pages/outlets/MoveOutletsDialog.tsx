import { Select, Text } from '@mantine/core';
import { MAX_OUTLETS_PER_MOVE, moveOutletsContract } from '@shelfroute/core/callables/outlets';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { chunk, sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchProgress } from '../../components/BatchProgress';
import { FormModal } from '../../components/FormModal';
import { useBatchCallable } from '../../hooks/useBatchCallable';
import { useSession } from '../../hooks/useSession';
import { notifySuccess } from '../../notifications';

interface MoveOutletsDialogProps {
  /** Live, so that a second attempt sends only the outlets that have not moved yet. */
  outlets: Outlet[];
  onClose: () => void;
}

export function MoveOutletsDialog({ outlets, onClose }: MoveOutletsDialogProps) {
  const { t } = useTranslation(['outlets', 'common']);
  const { regions } = useSession().organisation;
  const [region, setRegion] = useState(regions[0] ?? '');
  const move = useBatchCallable(moveOutletsContract);
  const countOutlets = (requestCount?: number) =>
    sumBy(move.variables?.slice(0, requestCount) ?? [], ({ outlet_ids }) => outlet_ids.length);

  function moveOutlets() {
    const outletIds = outlets.map(({ id }) => id);
    const requests = chunk(outletIds, MAX_OUTLETS_PER_MOVE).map((outlet_ids) => ({
      outlet_ids,
      region,
    }));
    move.mutate(requests, {
      onSuccess: (responses) => {
        const count = Math.min(responses.length * MAX_OUTLETS_PER_MOVE, outletIds.length);
        notifySuccess(t('move.done', { count, region }));
        onClose();
      },
    });
  }

  return (
    <FormModal
      title={t('move.title')}
      submitLabel={t('move.submit')}
      isDirty={false}
      isPending={move.isPending}
      progress={
        <BatchProgress
          savedCount={countOutlets(move.completedCount)}
          totalCount={countOutlets()}
          isPending={move.isPending}
          error={move.error}
        />
      }
      onSubmit={(event) => {
        event.preventDefault();
        moveOutlets();
      }}
      onClose={onClose}
      onStop={move.stopSending}
    >
      <Text size="sm">
        {t('move.message', { count: move.isPending ? countOutlets() : outlets.length })}
      </Text>
      <Select
        label={t('common:filter.region')}
        data={regions}
        value={region}
        allowDeselect={false}
        disabled={move.isPending}
        onChange={(value) => setRegion(value ?? region)}
      />
    </FormModal>
  );
}
