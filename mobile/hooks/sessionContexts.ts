import { createContext, useContext } from 'react';

import type { Account } from '../services/account';
import type { Session } from '../services/session/Session';
import type { SessionManager } from '../services/session/SessionManager';
import type { UserContext } from '../services/userContext';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SignedInContext = createContext<{ session: Session; account: Account } | null>(null);

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionManagerContext);
  if (!manager) throw new Error('useSessionManager requires a DataProvider above it');
  return manager;
}

export function useSignedIn() {
  const signedIn = useContext(SignedInContext);
  if (!signedIn) throw new Error('useSignedIn requires the auth status signedIn');
  return signedIn;
}

export function useUserContext(): UserContext {
  return useSignedIn().session.context;
}
