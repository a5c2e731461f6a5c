import { expect, test } from 'vitest';

import { isServedBy } from './missingIndexes';

function buildIndex(...fieldPaths) {
  return {
    collectionGroup: 'tasks',
    fields: fieldPaths.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
  };
}

const indexes = [
  buildIndex('org_id', 'region', 'due_from'),
  buildIndex('org_id', 'status', 'due_from'),
];

test('an equality-only query needs no composite index', () => {
  expect(isServedBy(buildIndex('org_id', 'outlet_id', 'status'), [])).toBe(true);
});

test('indexes that share the sort field are merged', () => {
  expect(isServedBy(buildIndex('org_id', 'region', 'status', 'due_from'), indexes)).toBe(true);
});

test('an index does not serve a query that lacks one of its fields', () => {
  expect(isServedBy(buildIndex('org_id', 'due_from'), indexes)).toBe(false);
});

test('an index does not serve a query with another sort field', () => {
  expect(isServedBy(buildIndex('org_id', 'status', 'updated_at'), indexes)).toBe(false);
});
