import { clearDirectoryCache } from '../directories/directoryCache';
import { useDependencies } from '../hooks/useDependencies';

/** Returns a function that ends the session and removes the records cached in this browser. */
export function useSignOut(): () => void {
  const { auth } = useDependencies();
  return () => void auth.signOut().then(clearDirectoryCache);
}
