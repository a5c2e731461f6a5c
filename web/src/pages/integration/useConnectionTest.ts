import { testIntegrationContract } from '@shelfroute/core/callables/integration';
import type { Transport } from '@shelfroute/core/records/integration';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/useCallable';
import { useRefreshOverview } from './useOverview';

const TEST_TIMEOUT_MS = 120_000;

/** Returns a mutation that tests the saved connection, which is `transport`. */
export function useConnectionTest(transport: Transport, { isErrorInline = false } = {}) {
  const { t } = useTranslation('integration');
  return useCallable(testIntegrationContract, {
    successMessage: transport === 'none' ? undefined : t(`tested.${transport}`),
    onSuccess: useRefreshOverview(),
    timeoutMs: TEST_TIMEOUT_MS,
    isErrorInline,
  });
}
