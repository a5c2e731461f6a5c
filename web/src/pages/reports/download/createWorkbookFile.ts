import { delay, sumBy } from 'es-toolkit';

import type { ProgressOptions } from '../fetchReportRows';
import type { ReportSheet } from './sheet';
import type { WorkbookRequest } from './workbook.worker';

const BATCH_ROW_COUNT = 2000;

/** Writes `sheets` in a web worker, so that the page stays responsive. Rejects once `signal` aborts. */
export async function createWorkbookFile(
  sheets: readonly ReportSheet[],
  timeZone: string,
  { signal, onProgress }: ProgressOptions,
): Promise<Blob> {
  const worker = new Worker(new URL('./workbook.worker.ts', import.meta.url), { type: 'module' });
  const sendRequest = (request: WorkbookRequest) => worker.postMessage(request);

  async function sendSheets() {
    const totalCount = sumBy(sheets, ({ rowCount }) => rowCount);
    let doneCount = 0;
    for (const { layout, rowCount, getValues } of sheets) {
      sendRequest({ action: 'addSheet', layout });
      for (let index = 0; index < rowCount; index += BATCH_ROW_COUNT) {
        const rows = getValues(index, index + BATCH_ROW_COUNT);
        sendRequest({ action: 'addRows', rows });
        doneCount += rows.length;
        onProgress({ doneCount, totalCount });
        // Lets the page draw the progress.
        await delay(0, { signal });
      }
    }
    sendRequest({ action: 'write', timeZone });
  }

  const response = new Promise<Blob>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Blob>) => resolve(data);
    worker.onerror = ({ message }) => reject(new Error(`workbook worker failed: ${message}`));
    signal.addEventListener('abort', () => reject(new Error('workbook writing was aborted')));
  });
  try {
    const [file] = await Promise.all([response, sendSheets()]);
    return file;
  } finally {
    worker.terminate();
  }
}
