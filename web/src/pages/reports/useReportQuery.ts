import { MINUTE_MS } from '@shelfroute/core/days';
import { hashKey, type QueryKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { ReportOptions, ReportProgress } from './fetchReportRows';

/** Coming back from a visit within this time does not read the whole report again. */
const REPORT_REUSE_MS = 5 * MINUTE_MS;

export type ReportQuery<Data> = ReturnType<typeof useReportQuery<Data>>;

/** Runs `fetchReport` until it ends, is cancelled, `key` changes or the report is closed. */
export function useReportQuery<Data>(
  key: QueryKey,
  fetchReport: (options: ReportOptions) => Promise<Data>,
) {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<ReportProgress | null>(null);
  const queryKey = ['report', ...key];
  const confirmedKeyHash = useRef<string>(null);
  const { data, error, isFetching, dataUpdatedAt, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => {
      setProgress(null);
      const isConfirmed = confirmedKeyHash.current === hashKey(queryKey);
      return fetchReport({ isConfirmed, signal, onProgress: setProgress });
    },
    staleTime: REPORT_REUSE_MS,
    gcTime: REPORT_REUSE_MS,
    refetchOnReconnect: false,
    structuralSharing: false,
  });
  const cancel = () => void queryClient.cancelQueries({ queryKey });

  /** Reads the report even if it is large. Other filters need their own confirmation. */
  function confirm() {
    confirmedKeyHash.current = hashKey(queryKey);
    void refetch();
  }

  return { data, error, isFetching, dataUpdatedAt, refetch, confirm, progress, cancel };
}
