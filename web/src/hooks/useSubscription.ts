import { toAppError } from '@shelfroute/client/errors';
import { REQUEST_TIMEOUT_MS } from '@shelfroute/client/request';
import { AppError } from '@shelfroute/core/errors';
import { useCallback, useEffect, useState } from 'react';

/** The part of a React Query result that live queries share. `data` is undefined until loaded. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface Subscriber<Source, Data> {
  isEqual: (first: Source, second: Source) => boolean;
  subscribe: (
    source: Source,
    onData: (data: Data) => void,
    onError: (error: unknown) => void,
  ) => () => void;
}

interface Result<Source, Data> {
  source: Source;
  data?: Data;
  error?: AppError;
}

/**
 * Subscribes to `nextSource` while it stays equal by value. With no answer in REQUEST_TIMEOUT_MS it
 * reports a timeout and keeps listening, so the data still appears when the connection returns.
 */
export function useSubscription<Source, Data>(
  nextSource: Source | null,
  { isEqual, subscribe }: Subscriber<Source, Data>,
): QueryState<Data> {
  const [source, setSource] = useState(nextSource);
  const isSameSource = source && nextSource ? isEqual(source, nextSource) : source === nextSource;
  if (!isSameSource) setSource(nextSource);

  const [result, setResult] = useState<Result<Source, Data> | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!source) return;
    const timer = setTimeout(() => {
      const error = new AppError('timeout', `no snapshot within ${REQUEST_TIMEOUT_MS} ms`);
      setResult({ source, error });
    }, REQUEST_TIMEOUT_MS);
    const storeOutcome = (outcome: Omit<Result<Source, Data>, 'source'>) => {
      clearTimeout(timer);
      setResult({ source, ...outcome });
    };
    const unsubscribe = subscribe(
      source,
      (data) => storeOutcome({ data }),
      (error) => storeOutcome({ error: toAppError(error) }),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [source, subscribe, attemptCount]);

  const refetch = useCallback(() => {
    setResult(null);
    setAttemptCount((count) => count + 1);
  }, []);

  const currentResult = isSameSource && result?.source === source ? result : null;
  return { data: currentResult?.data, error: currentResult?.error ?? null, refetch };
}
