import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import type { PermissionName } from '../types/device';
import { useDependencies } from './useDependencies';

/**
 * `state` is undefined until it is first read. It is read again on each return to the foreground,
 * because the user may have changed it in the system settings.
 */
export function usePermission(name: PermissionName) {
  const { permissions } = useDependencies();
  const queryClient = useQueryClient();
  const { data: state, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.getState(name),
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  const request = useCallback(async () => {
    const requestedState = await permissions.request(name);
    queryClient.setQueryData(['permission', name], requestedState);
    return requestedState;
  }, [name, permissions, queryClient]);

  return { state, request, openSettings: () => void permissions.openSettings() };
}
