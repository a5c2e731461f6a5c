import type { ImportKind } from '@shelfroute/importers/kinds/formats';
import { readImportFile, type ReadOptions } from '@shelfroute/importers/readImportFile';

export interface ReadRequest {
  file: File;
  options: ReadOptions<ImportKind>;
}

async function handleRequest({ file, options }: ReadRequest): Promise<void> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  postMessage(await readImportFile(bytes, options));
}

// `reportError` raises the worker's error event, which a rejected promise does not.
addEventListener('message', ({ data }: MessageEvent<ReadRequest>) => {
  handleRequest(data).catch(reportError);
});
