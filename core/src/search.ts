/** Joins `fields` into the case-folded text that search terms are matched against. */
export function toSearchText(...fields: (string | null)[]): string {
  return fields.join(' ').toLowerCase().replace(/ё/g, 'е');
}

export function getSearchTerms(query: string): string[] {
  return toSearchText(query).split(/\s+/).filter(Boolean);
}

/** Whether `searchText` contains every term, in any order. */
export function matchesSearchTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
