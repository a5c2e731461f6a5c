import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';

import { useSnackbar } from '../../components/base/Snackbar';
import { colors } from '../../constants/theme';

/** Returns the `refreshControl` of a list. It spins for a pull, and not for a background refetch. */
export function useRefreshControl({ refetch }: Pick<UseQueryResult<unknown>, 'refetch'>) {
  const { showError } = useSnackbar();
  const refresh = useMutation({
    mutationFn: () => refetch({ throwOnError: true }),
    onError: showError,
  });

  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      colors={[colors.primary]}
    />
  );
}
