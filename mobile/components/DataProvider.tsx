import { QueryClientProvider, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { Provider } from 'react-redux';

import {
  SessionManagerContext,
  SignedInContext,
  useSessionManager,
} from '../hooks/sessionContexts';
import { createQueryClient, getLocalQueryOptions, invalidateTopics } from '../hooks/useLocalQuery';
import { getAccount } from '../services/account';
import { getSessionManager } from '../services/session/SessionManager';
import { useAppSelector } from '../store/hooks';
import type { DataDependencies } from '../types/dataDependencies';

function SessionProvider({ children }: PropsWithChildren) {
  const manager = useSessionManager();
  const queryClient = useQueryClient();
  const session = useAppSelector(({ auth }) => (auth.userId ? manager.session : null));
  const context = session?.context ?? null;
  const { data: account = session?.initialAccount } = useQuery({
    ...getLocalQueryOptions(context, ['account'], ['account']),
    queryFn: context ? () => context.database.read(getAccount) : skipToken,
  });

  useEffect(() => {
    if (!context) return;
    const unsubscribe = context.database.subscribe(
      (topics) => void invalidateTopics(queryClient, topics),
    );
    return () => {
      unsubscribe();
      queryClient.removeQueries();
    };
  }, [context, queryClient]);

  const signedIn = useMemo(
    () => (session && account ? { session, account } : null),
    [session, account],
  );
  return <SignedInContext value={signedIn}>{children}</SignedInContext>;
}

/** Provides the Redux store, the query cache and the signed-in user's session. */
export function DataProvider({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: DataDependencies }>) {
  const manager = getSessionManager(dependencies);
  const [queryClient] = useState(createQueryClient);
  useEffect(() => manager.start(), [manager]);

  return (
    <Provider store={manager.store}>
      <QueryClientProvider client={queryClient}>
        <SessionManagerContext value={manager}>
          <SessionProvider>{children}</SessionProvider>
        </SessionManagerContext>
      </QueryClientProvider>
    </Provider>
  );
}
