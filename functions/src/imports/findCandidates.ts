import { MAX_IN_FILTER_SIZE } from '@shelfroute/core/records/collections';
import { chunk, groupBy, mapAsync, uniq, uniqBy } from 'es-toolkit';

import {
  fetchRecords,
  fetchRecordsById,
  queryOrganisation,
  type Records,
} from '../shared/collections';
import { countRecords, streamRecords } from '../shared/streamRecords';
import {
  deriveRecordId,
  type ImportCollection,
  type ImportInput,
  type ImportTarget,
} from './importTarget';

const QUERY_CONCURRENCY = 16;
/** Bounds the snapshots held at once. */
const LOOKUP_GROUP_SIZE = 10_000;
const MAX_RANGE_READS_PER_LOOKUP = 3;

interface Lookup {
  key: string;
  field: string;
  value: string;
}

/** Firestore orders strings by their UTF-8 bytes. */
function sortLookups(lookups: Lookup[]): Lookup[] {
  return lookups
    .map((lookup) => ({ lookup, bytes: Buffer.from(lookup.value) }))
    .sort((first, second) => Buffer.compare(first.bytes, second.bytes))
    .map(({ lookup }) => lookup);
}

/** Reads records that an import created by their ids, and queries for the others by value. */
async function fetchIndividually<Name extends ImportCollection, Input extends ImportInput>(
  target: ImportTarget<Name, Input>,
  field: string,
  lookups: Lookup[],
): Promise<Records[Name][]> {
  const ids = lookups.map(({ key }) => deriveRecordId(target, key));
  const recordsById = await fetchRecordsById(target.collectionName, ids);
  const imported = [...recordsById.values()].filter(({ org_id }) => org_id === target.orgId);
  const foundKeys = new Set(imported.flatMap(target.listStoredKeys));
  const values = uniq(lookups.filter(({ key }) => !foundKeys.has(key)).map(({ value }) => value));

  const collection = queryOrganisation(target.collectionName, target.orgId);
  const results = await mapAsync(
    chunk(values, MAX_IN_FILTER_SIZE),
    (valueChunk) => fetchRecords(collection.where(field, 'in', valueChunk)),
    { concurrency: QUERY_CONCURRENCY },
  );
  return [...imported, ...results.flat()];
}

/** Reads the whole range of `sortedLookups` in one query, unless it is mostly other records. */
async function fetchGroup<Name extends ImportCollection, Input extends ImportInput>(
  target: ImportTarget<Name, Input>,
  field: string,
  sortedLookups: Lookup[],
): Promise<Records[Name][]> {
  const range = queryOrganisation(target.collectionName, target.orgId)
    .where(field, '>=', sortedLookups[0]?.value)
    .where(field, '<=', sortedLookups.at(-1)?.value);
  const maxReadCount = sortedLookups.length * MAX_RANGE_READS_PER_LOOKUP;
  const isDense = (await countRecords(range, maxReadCount + 1)) <= maxReadCount;
  return isDense ? streamRecords(range) : fetchIndividually(target, field, sortedLookups);
}

/** Returns the stored records that `inputs` may refer to, by import key, in reads linear in `inputs`. */
export async function findCandidates<Name extends ImportCollection, Input extends ImportInput>(
  target: ImportTarget<Name, Input>,
  inputs: Input[],
): Promise<Map<string, Records[Name][]>> {
  const lookups = inputs.map((input) => ({
    key: target.getKey(input),
    ...target.getLookup(input),
  }));
  const groups: Records[Name][][] = [];
  for (const [field, fieldLookups] of Object.entries(groupBy(lookups, (lookup) => lookup.field))) {
    for (const group of chunk(sortLookups(fieldLookups), LOOKUP_GROUP_SIZE)) {
      groups.push(await fetchGroup(target, field, group));
    }
  }

  const candidatesByKey = new Map(lookups.map(({ key }) => [key, [] as Records[Name][]]));
  for (const stored of uniqBy(groups.flat(), ({ id }) => id)) {
    for (const key of target.listStoredKeys(stored)) candidatesByKey.get(key)?.push(stored);
  }
  return candidatesByKey;
}
