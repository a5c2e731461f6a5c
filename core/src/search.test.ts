import { expect, test } from 'vitest';

import { getSearchTerms, matchesSearchTerms, toSearchText } from './search';

test.each([
  ['JUICE apple', true],
  ['aj-100', true],
  ['зеленое ЯБЛОКО', true],
  ['apple pie', false],
])('matching %j against a product is %s', (query, isMatchExpected) => {
  const searchText = toSearchText('Apple juice «Яблоко зелёное»', 'AJ-100', null);

  expect(matchesSearchTerms(searchText, getSearchTerms(query))).toBe(isMatchExpected);
});
