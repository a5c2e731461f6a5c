import { buildProduct } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { MAX_PAGE_BYTES, splitIntoPages } from './splitIntoPages';

function buildProducts(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildProduct({ id: `p${index}`, ...overrides }),
  );
}

test('packs 20,000 products into 8 pages', () => {
  expect(splitIntoPages(buildProducts(20_000))).toHaveLength(8);
});

test('keeps pages of long Cyrillic text within the byte limit', () => {
  const text = 'я'.repeat(300);

  const pages = splitIntoPages(buildProducts(1000, { name: text, sku: text, external_code: text }));

  expect(Math.max(...pages.map((page) => Buffer.byteLength(page)))).toBeLessThanOrEqual(
    MAX_PAGE_BYTES,
  );
  expect(pages.flatMap((page) => JSON.parse(page))).toHaveLength(1000);
});
