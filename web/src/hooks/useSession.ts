import type { ReadContext } from '@shelfroute/client/queries';
import type { Organisation } from '@shelfroute/core/records/organisation';
import type { User } from '@shelfroute/core/records/user';
import type { Firestore as LiteFirestore } from 'firebase/firestore/lite';
import { createContext, use } from 'react';

export interface Session extends ReadContext {
  user: User;
  organisation: Organisation;
  liteFirestore: LiteFirestore;
}

export const SessionContext = createContext<Session | null>(null);

/** Returns the signed-in manager or admin and their organisation, both kept up to date. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionGate');
  return session;
}
