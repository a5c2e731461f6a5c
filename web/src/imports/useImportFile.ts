import type { ImportKind } from '@shelfroute/importers/kinds/formats';
import type { ImportFile, ReadOptions } from '@shelfroute/importers/readImportFile';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import type { ReadRequest } from './readFile.worker';

function readInWorker(request: ReadRequest, signal: AbortSignal): Promise<ImportFile<ImportKind>> {
  const worker = new Worker(new URL('./readFile.worker.ts', import.meta.url), { type: 'module' });
  signal.addEventListener('abort', () => worker.terminate());
  return new Promise<ImportFile<ImportKind>>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<ImportFile<ImportKind>>) => resolve(data);
    worker.onerror = ({ message }) =>
      reject(new Error(`reading ${request.file.name} failed: ${message}`));
    worker.postMessage(request);
  }).finally(() => worker.terminate());
}

/** Reads `file`, which must not change while mounted, off the main thread. */
export function useImportFile(file: File, options: ReadOptions<ImportKind>) {
  const instanceId = useId();
  return useQuery({
    queryKey: ['importFile', instanceId, options],
    queryFn: ({ signal }) => readInWorker({ file, options }, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
