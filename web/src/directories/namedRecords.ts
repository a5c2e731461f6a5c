export interface NamedRecord {
  id: string;
  name: string;
}

/** Orders text as people expect: ignoring case, and with "Shop 2" before "Shop 10". */
export const compareText = new Intl.Collator('en', { numeric: true }).compare;

/** Returns `records` with `changes` added or replaced by id, sorted by name. The last change wins. */
export function applyChanges<Record extends NamedRecord>(
  records: readonly Record[],
  changes: readonly Record[],
): Record[] {
  const changesById = new Map(changes.map((record) => [record.id, record]));
  // The sort is adaptive, so a few changes to sorted `records` cost one pass.
  return records
    .filter(({ id }) => !changesById.has(id))
    .concat([...changesById.values()])
    .sort((first, second) => compareText(first.name, second.name));
}
