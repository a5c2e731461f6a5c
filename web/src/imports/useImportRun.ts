import type { ImportReport } from '@shelfroute/core/records/import';
import { useEffect, useRef, useState } from 'react';

import type { ImportJob } from './importJob';

export interface ImportRun {
  job: ImportJob;
  /** One for each batch that has been sent, in order. */
  reports: ImportReport[];
  status: 'running' | 'stopped' | 'failed' | 'done';
  error?: unknown;
}

/** Sends a job batch by batch. Stopping or unmounting takes effect after the batch in flight. */
export function useImportRun() {
  const [run, setRun] = useState<ImportRun | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendBatches(job: ImportJob, earlierReports: ImportReport[]) {
    const controller = new AbortController();
    controllerRef.current = controller;
    let reports = earlierReports;
    setRun({ job, reports, status: 'running' });
    try {
      for (const batch of job.batches.slice(reports.length)) {
        if (controller.signal.aborted) break;
        reports = [...reports, await batch.send()];
        setRun({ job, reports, status: 'running' });
      }
      await job.finish?.();
      setRun({ job, reports, status: reports.length < job.batches.length ? 'stopped' : 'done' });
    } catch (error) {
      setRun({ job, reports, status: 'failed', error });
    }
  }

  return {
    run,
    startImport: (job: ImportJob) => void sendBatches(job, []),
    resumeImport: () => void (run && sendBatches(run.job, run.reports)),
    stopImport: () => controllerRef.current?.abort(),
  };
}
