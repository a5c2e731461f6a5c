import { chunk } from 'es-toolkit';

import type { TaskFilters } from '../taskQuery';

const MAX_QUERY_COUNT = 20;

/**
 * Firestore expands `in` filters into at most 30 alternatives with at most 100 conditions in all.
 * A task query has up to 8 conditions for each outlet, and up to 36 with a result filter.
 */
const OUTLETS_PER_QUERY = 12;
const OUTLETS_PER_RESULT_QUERY = 2;

/** Splits `outletIds` into one batch for each task query. Returns null when there are too many. */
export function getOutletBatches(
  outletIds: readonly string[],
  { result }: Pick<TaskFilters, 'result'>,
): string[][] | null {
  const batches = chunk(outletIds, result ? OUTLETS_PER_RESULT_QUERY : OUTLETS_PER_QUERY);
  return batches.length > MAX_QUERY_COUNT ? null : batches;
}
