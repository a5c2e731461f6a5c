import type { CallableInput } from '@shelfroute/core/callables/contract';
import { updateIntegrationContract } from '@shelfroute/core/callables/integration';
import type { Transport } from '@shelfroute/core/records/integration';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/useCallable';
import { useConfirm } from '../../hooks/useConfirm';
import { useRefreshOverview } from './useOverview';

type Request = CallableInput<typeof updateIntegrationContract>;
type Changes = Request & { transport: Transport };

/** Returns a function that saves a connection, asking first if that stops `activeTransport`. */
export function useSwitchTransport(
  activeTransport: Transport,
  onSuccess?: (changes: Request) => void,
) {
  const { t } = useTranslation('integration');
  const confirm = useConfirm();
  const refreshOverview = useRefreshOverview();
  const save = useCallable(updateIntegrationContract, {
    successMessage: t('saved'),
    onSuccess: (_, changes) => {
      void refreshOverview();
      onSuccess?.(changes);
    },
  });

  function switchTransport(changes: Changes): void {
    if (activeTransport === 'none' || activeTransport === changes.transport)
      return save.mutate(changes);
    confirm({
      title: t('switch.title'),
      message: t('switch.message', { name: t(`transport.${activeTransport}.name`) }),
      confirmLabel: t('switch.confirm'),
      isDestructive: true,
      onConfirm: () => save.mutate(changes),
    });
  }
  return { switchTransport, isPending: save.isPending };
}
