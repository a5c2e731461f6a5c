import { callFunction } from '@shelfroute/client/callFunction';
import { getIntegrationContract } from '@shelfroute/core/callables/integration';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '../../hooks/useDependencies';

const QUERY_KEY = ['integration'];
const RUNNING_INTERVAL_MS = 2000;
const IDLE_INTERVAL_MS = 30_000;

/** Returns the settings and failed exports, which no client may read from Firestore. */
export function useOverview() {
  const { functions } = useDependencies();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => callFunction(functions, getIntegrationContract, {}),
    staleTime: 0,
    refetchOnWindowFocus: true,
    refetchInterval: ({ state }) =>
      state.data?.is_running ? RUNNING_INTERVAL_MS : IDLE_INTERVAL_MS,
  });
}

export function useRefreshOverview(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
