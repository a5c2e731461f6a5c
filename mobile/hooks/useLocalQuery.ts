import { QueryClient, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { Topic } from '../database/SqlDatabase';
import type { UserContext } from '../services/userContext';
import type { SqlExecutor } from '../types/sql';
import { useUserContext } from './sessionContexts';

export function createQueryClient(): QueryClient {
  // SQLite answers offline too, and the default mode would pause until the network returns.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Refetches the queries that read any of `changedTopics`. */
export function invalidateTopics(queryClient: QueryClient, changedTopics: readonly Topic[]) {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      changedTopics.some((topic) => (meta?.topics as Topic[] | undefined)?.includes(topic)),
  });
}

/** The options of a SQLite query, which stays fresh until a write reports one of `topics`. */
export function getLocalQueryOptions(context: UserContext | null, key: unknown[], topics: Topic[]) {
  return { queryKey: [context?.userId, ...key], meta: { topics }, staleTime: Infinity };
}

export function useLocalQuery<Data>(
  key: unknown[],
  topics: Topic[],
  read: (sql: SqlExecutor) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'placeholderData' | 'gcTime'>,
) {
  const context = useUserContext();
  return useQuery({
    ...getLocalQueryOptions(context, key, topics),
    queryFn: () => context.database.read(read),
    ...options,
  });
}
