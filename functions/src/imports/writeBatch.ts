import type { ImportReport } from '@shelfroute/core/records/import';
import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { fetchRecord, fetchRecordsById, type Records, runTransaction } from '../shared/collections';
import { deriveId } from '../shared/deriveId';
import { createEmptyReport, reportFailure } from './importReport';
import type { ImportCollection, ImportInput, ImportTarget } from './importTarget';

export interface PendingWrite<Input> {
  index: number;
  input: Input;
  /** The id of the matched record, or else one derived from the import key. */
  id: string;
}

/**
 * Skips a derived id that belongs to another record: one whose code was edited since, or one that
 * another organisation saved under an id of its choice.
 */
async function resolveId<Name extends ImportCollection>(
  transaction: Transaction,
  { orgId, collectionName }: { orgId: string; collectionName: Name },
  { input, id }: PendingWrite<ImportInput>,
  stored: Records[Name] | undefined,
): Promise<{ id: string; before: Records[Name] | undefined }> {
  const isMatch = ({ org_id, external_code }: Records[Name]) =>
    org_id === orgId && (!input.external_code || external_code === input.external_code);
  let result = { id, before: stored };
  while (result.before && !isMatch(result.before)) {
    const nextId = deriveId(result.id, input.external_code);
    result = { id: nextId, before: await fetchRecord(collectionName, nextId, transaction) };
  }
  return result;
}

/** Merges again inside a transaction, so an overlapping import or edit is neither doubled nor lost. */
export function writeBatch<Name extends ImportCollection, Input extends ImportInput>(
  target: ImportTarget<Name, Input>,
  writes: PendingWrite<Input>[],
): Promise<ImportReport> {
  return runTransaction(async (transaction) => {
    const ids = writes.map(({ id }) => id);
    const storedById = await fetchRecordsById(target.collectionName, ids, transaction);
    const report = createEmptyReport();
    const changes: Parameters<typeof target.write>[1] = [];

    for (const write of writes) {
      const stored = storedById.get(write.id);
      const { id, before } = await resolveId(transaction, target, write, stored);
      reportFailure(report, write.index, () => {
        const after = target.merge(write.input, before, id);
        if (isEqual(before, after)) report.unchanged_count += 1;
        else changes.push({ before, after });
      });
    }
    target.write(transaction, changes);
    report.updated_count = changes.filter(({ before }) => before).length;
    report.created_count = changes.length - report.updated_count;
    return report;
  });
}
