import { Paper } from '@mantine/core';
import type { ReactNode } from 'react';

import type { QueryState } from '../hooks/useSubscription';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './SkeletonRows';

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Draws the error and the default skeleton in a card, for content that is made of cards. */
  isFramed?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the data of a React Query or live query, or else its error or loading state. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  isFramed,
  children,
}: QueryBoundaryProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (skeleton && !query.error) return skeleton;

  const state = query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonRows />
  );
  return isFramed ? <Paper withBorder>{state}</Paper> : state;
}
