import type { ExportSubject, RunError } from '@shelfroute/core/records/integrationRun';

import type { ExportBatch } from '../records';
import { recordRun, type RunResult, toRunError } from '../recordRun';
import { openBatch } from './batches';
import { confirmBatch, createFailure, failBatch } from './exportStatus';
import { type BatchContent, loadBatch } from './loadBatch';

/** Resolves, once the receiver has answered, with the errors of the records it rejected, by id. */
export type DeliverBatch = (content: BatchContent) => Promise<Map<string, RunError>>;

async function attemptDelivery(batch: ExportBatch, deliver: DeliverBatch): Promise<RunResult> {
  const content = await loadBatch(batch);
  let errorsById: Map<string, RunError>;
  try {
    errorsById = await deliver(content);
  } catch (error) {
    const failure = toRunError(error);
    await failBatch(
      batch.id,
      content.records.map((record) => createFailure(batch, record, failure)),
    );
    return { failure };
  }

  const rejections = content.records.flatMap((record) => {
    const error = errorsById.get(record.id);
    return error ? [createFailure(batch, record, error)] : [];
  });
  await confirmBatch(batch.id, rejections);
  return {
    records: content.records.length - rejections.length,
    errors: rejections.map(({ error, outlet_name }) => ({
      ...error,
      label: outlet_name,
      row_number: null,
    })),
  };
}

/** Delivers batches until none is left, one fails or the instant `deadline` passes. */
export async function exportRecords(
  orgId: string,
  subject: ExportSubject,
  deliver: DeliverBatch,
  deadline: number,
): Promise<void> {
  while (Date.now() < deadline) {
    const batch = await openBatch(orgId, subject);
    if (!batch) return;
    const fields = { org_id: orgId, direction: 'export', subject, batch_id: batch.id } as const;
    const run = await recordRun(fields, () => attemptDelivery(batch, deliver));
    if (run.failure) return;
  }
}
