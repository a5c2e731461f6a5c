export interface NamedRecord {
  id: string;
  name: string;
}

/** Orders text as people expect: ignoring case, and with "Shop 2" before "Shop 10". */
export const compareText = new Intl.Collator('en', { numeric: true }).compare;

/** Returns `records` with `changes` added or replaced by id, sorted by name. */
export function applyChanges<Record extends NamedRecord>(
  records: readonly Record[],
  changes: readonly Record[],
): Record[] {
  const changedIds = new Set(changes.map(({ id }) => id));
  // The sort is adaptive, so a few changes to sorted `records` cost one pass.
  return records
    .filter(({ id }) => !changedIds.has(id))
    .concat(changes)
    .sort((first, second) => compareText(first.name, second.name));
}
