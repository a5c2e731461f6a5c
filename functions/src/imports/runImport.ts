import { AppError } from '@shelfroute/core/errors';
import { combineImportReports, type ImportReport } from '@shelfroute/core/records/import';
import { chunk, isEqual, isUndefined, mapAsync, omitBy, sortBy } from 'es-toolkit';
import type { z } from 'zod';

import { parseInput } from '../shared/parseInput';
import { findCandidates } from './findCandidates';
import { createEmptyReport, reportFailure } from './importReport';
import {
  deriveRecordId,
  type ImportCollection,
  type ImportInput,
  type ImportTarget,
} from './importTarget';
import { type PendingWrite, writeBatch } from './writeBatch';

/** Leaves room in a transaction for one `outlets_version` write per region. */
const BATCH_SIZE = 250;
const BATCH_CONCURRENCY = 4;

function parseRecord<Input extends ImportInput>(schema: z.ZodType<Input>, record: unknown): Input {
  const data = parseInput(schema, record, 'record');
  // An empty code is no code, and must not clear the code of a record matched by another key.
  const fields = { ...data, external_code: data.external_code || undefined };
  return omitBy(fields, isUndefined) as Input;
}

function selectMatch<Stored extends { id: string }>(
  candidates: Stored[],
  derivedId: string,
  name: string,
): Stored | undefined {
  if (candidates.length <= 1) return candidates[0];
  const imported = candidates.find(({ id }) => id === derivedId);
  if (imported) return imported;
  throw new AppError('import_ambiguous', `${candidates.length} stored records match`, { name });
}

/**
 * Validates `records`, matches each to a stored record by its import key, merges the fields that
 * it has, and writes those that changed. A refused record is reported and the rest are imported.
 */
export async function runImport<Name extends ImportCollection, Input extends ImportInput>(
  target: ImportTarget<Name, Input>,
  records: readonly unknown[],
): Promise<ImportReport> {
  const report = createEmptyReport();
  const inputsByIndex = new Map<number, Input>();
  records.forEach((record, index) =>
    reportFailure(report, index, () =>
      inputsByIndex.set(index, parseRecord(target.schema, record)),
    ),
  );
  const candidatesByKey = await findCandidates(target, [...inputsByIndex.values()]);

  const seenIdentities = new Set<string>();
  const writes: PendingWrite<Input>[] = [];
  for (const [index, input] of inputsByIndex) {
    reportFailure(report, index, () => {
      const key = target.getKey(input);
      const name = input.name ?? target.getLookup(input).value;
      const derivedId = deriveRecordId(target, key);
      const match = selectMatch(candidatesByKey.get(key) ?? [], derivedId, name);
      const id = match?.id ?? derivedId;
      const identity = match?.id ?? key;
      if (seenIdentities.has(identity)) {
        throw new AppError('import_duplicate', `an earlier record also matches "${name}"`, {
          name,
        });
      }
      seenIdentities.add(identity);
      if (match && isEqual(match, target.merge(input, match, id))) report.unchanged_count += 1;
      else writes.push({ index, input, id });
    });
  }

  const batchReports = await mapAsync(
    chunk(writes, BATCH_SIZE),
    (batch) => writeBatch(target, batch),
    { concurrency: BATCH_CONCURRENCY },
  );
  const result = combineImportReports([report, ...batchReports]);
  return { ...result, errors: sortBy(result.errors, ['index']) };
}
