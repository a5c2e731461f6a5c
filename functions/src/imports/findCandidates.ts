import { chunk, groupBy, mapAsync, uniq, uniqBy } from 'es-toolkit';

import { fetchRecords, queryOrganisation, type Records } from '../shared/collections';
import { countRecords, streamRecords } from '../shared/streamRecords';
import type { ImportCollection, ImportInput, ImportTarget } from './importTarget';

/** Firestore's limit for an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;
const QUERY_CONCURRENCY = 16;
/** One scan is faster than many queries, and is used while it reads at most this much more. */
const MAX_SCAN_READS_PER_INPUT = 2;

async function fetchCandidates<Name extends ImportCollection, Input extends ImportInput>(
  target: ImportTarget<Name, Input>,
  inputs: Input[],
): Promise<Records[Name][]> {
  const collection = queryOrganisation(target.collectionName, target.orgId);
  const maxScanCount = inputs.length * MAX_SCAN_READS_PER_INPUT;
  if ((await countRecords(collection, maxScanCount + 1)) <= maxScanCount)
    return streamRecords(collection);

  const lookupsByField = groupBy(inputs.map(target.getLookup), ({ field }) => field);
  const queries = Object.entries(lookupsByField).flatMap(([field, lookups]) =>
    chunk(uniq(lookups.map(({ value }) => value)), MAX_IN_VALUE_COUNT).map((values) =>
      collection.where(field, 'in', values),
    ),
  );
  const results = await mapAsync(queries, (query) => fetchRecords(query), {
    concurrency: QUERY_CONCURRENCY,
  });
  return uniqBy(results.flat(), ({ id }) => id);
}

/** Returns the stored records that `inputs` may refer to, by import key. */
export async function findCandidates<Name extends ImportCollection, Input extends ImportInput>(
  target: ImportTarget<Name, Input>,
  inputs: Input[],
): Promise<Map<string, Records[Name][]>> {
  const inputKeys = new Set(inputs.map(target.getKey));
  const candidatesByKey = new Map<string, Records[Name][]>();
  for (const stored of await fetchCandidates(target, inputs)) {
    for (const key of new Set(target.listStoredKeys(stored))) {
      if (inputKeys.has(key))
        candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), stored]);
    }
  }
  return candidatesByKey;
}
