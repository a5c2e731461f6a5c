import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { useSnackbar } from '../components/base/Snackbar';
import { AppLock } from '../services/AppLock';
import { useAppSelector } from '../store/hooks';
import { useDependencies } from './useDependencies';
import { useSession } from './useSession';

const QUERY_KEY = 'appLock';

const computeDigest = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

function useAppLock(): AppLock {
  return new AppLock(useDependencies().secureStorage, computeDigest, useSession().user.id);
}

/** `data` is null when the lock is off. */
export function useLockSettings() {
  const lock = useAppLock();
  return useQuery({
    queryKey: [QUERY_KEY, useSession().user.id],
    queryFn: () => lock.getSettings(),
  });
}

/** Runs `operation` on the user's lock, then reloads the settings. A failure shows a snackbar. */
export function useLockMutation<Input = void>(
  operation: (lock: AppLock, input: Input) => Promise<unknown>,
) {
  const lock = useAppLock();
  const queryClient = useQueryClient();
  const { showError } = useSnackbar();
  return useMutation({
    mutationFn: (input: Input) => operation(lock, input),
    onError: showError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY] }),
  });
}

export function useIsLocked(): boolean {
  const isVerified = useAppSelector((state) => state.appLock.isVerified);
  return useLockSettings().data !== null && !isVerified;
}
