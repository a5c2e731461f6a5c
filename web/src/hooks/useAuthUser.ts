import { onAuthStateChanged, type User } from 'firebase/auth';
import { useEffect, useState } from 'react';

import { useDependencies } from './useDependencies';

/** Returns the Firebase user: undefined until the stored session is read, null when signed out. */
export function useAuthUser(): User | null | undefined {
  const { auth } = useDependencies();
  const [authUser, setAuthUser] = useState<User | null>();
  useEffect(() => onAuthStateChanged(auth, setAuthUser), [auth]);
  return authUser;
}
