import type { ExportFailure } from '@shelfroute/core/records/integration';
import type { ExportSubject, RunError } from '@shelfroute/core/records/integrationRun';
import type { Transaction } from 'firebase-admin/firestore';

import { fetchRecord, getReference, requireRecord, runTransaction } from '../../shared/collections';
import type { ExportBatch } from '../records';
import type { ExportedOrder, ExportedVisit } from './exportedRecords';

function getFailureId(subject: ExportSubject, recordId: string): string {
  return `${subject}_${recordId}`;
}

function writeStatus(
  transaction: Transaction,
  subject: ExportSubject,
  id: string,
  status: 'pending' | 'exported' | 'export_failed',
): void {
  if (subject === 'visits')
    transaction.update(getReference('visits', id), { export_status: status });
  else
    transaction.update(getReference('orders', id), {
      status: status === 'pending' ? 'sent' : status,
    });
}

function writeFailure(transaction: Transaction, failure: ExportFailure): void {
  writeStatus(transaction, failure.subject, failure.record_id, 'export_failed');
  transaction.set(getReference('exportFailures', failure.id), failure);
}

export function createFailure(
  { org_id, subject }: ExportBatch,
  record: ExportedOrder | ExportedVisit,
  error: RunError,
): ExportFailure {
  return {
    id: getFailureId(subject, record.id),
    org_id,
    subject,
    record_id: record.id,
    outlet_name: record.outlet.name,
    worker_name: record.worker.name,
    order_number: 'number' in record ? Number(record.number) : null,
    failed_at: Date.now(),
    error,
  };
}

/** Closes the batch, marking every record exported except `rejections`. False if it was closed. */
export function confirmBatch(batchId: string, rejections: ExportFailure[] = []): Promise<boolean> {
  return runTransaction(async (transaction) => {
    const { is_open, has_failed, subject, record_ids } = await requireRecord(
      'exportBatches',
      batchId,
      transaction,
    );
    if (!is_open) return false;
    const rejectedIds = new Set(rejections.map(({ record_id }) => record_id));
    for (const id of record_ids.filter((recordId) => !rejectedIds.has(recordId))) {
      writeStatus(transaction, subject, id, 'exported');
      if (has_failed) transaction.delete(getReference('exportFailures', getFailureId(subject, id)));
    }
    for (const rejection of rejections) writeFailure(transaction, rejection);
    transaction.update(getReference('exportBatches', batchId), { is_open: false });
    return true;
  });
}

/** Marks the records of an unconfirmed batch as failed. It stays open for the next attempt. */
export function failBatch(batchId: string, failures: ExportFailure[]): Promise<void> {
  return runTransaction(async (transaction) => {
    const { is_open } = await requireRecord('exportBatches', batchId, transaction);
    if (!is_open) return;
    for (const failure of failures) writeFailure(transaction, failure);
    transaction.update(getReference('exportBatches', batchId), { has_failed: true });
  });
}

/** Makes a failed record await export again. Does nothing if it has been exported meanwhile. */
export function requeueFailure(orgId: string, failureId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const failure = await fetchRecord('exportFailures', failureId, transaction);
    if (failure?.org_id !== orgId) return;
    writeStatus(transaction, failure.subject, failure.record_id, 'pending');
    transaction.delete(getReference('exportFailures', failureId));
  });
}
