import { MINUTE_MS } from '@shelfroute/core/days';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

// With the default network mode, an offline request would pause silently instead of failing.
const defaultOptions = {
  queries: {
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchOnWindowFocus: false,
    retry: false,
    staleTime: MINUTE_MS,
  },
  mutations: { networkMode: 'always' },
} as const;

/** Provides a React Query cache that is discarded when this component unmounts. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const [client] = useState(() => new QueryClient({ defaultOptions }));
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
