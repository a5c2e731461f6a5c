import { useLockMutation } from './useAppLock';
import { useSignOut } from './useSession';

/** The PIN is removed last, so an interruption never leaves a signed-in app without its lock. */
export function useSignOutAndRemovePin() {
  const signOut = useSignOut();
  return useLockMutation(async (lock) => {
    await signOut.mutateAsync();
    await lock.removePin();
  });
}
