import pLimit from 'p-limit';

/** Runs `action` for every item even if some fail, and then throws their errors together. */
export async function runAll<Item>(
  items: readonly Item[],
  concurrency: number,
  action: (item: Item) => Promise<unknown>,
): Promise<void> {
  const limit = pLimit(concurrency);
  const results = await Promise.allSettled(items.map((item) => limit(action, item)));
  const errors = results.flatMap((result): unknown[] =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${items.length} failed: ${errors[0]}`);
  }
}
