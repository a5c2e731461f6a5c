import { getApps } from 'firebase-admin/app';
import { afterAll } from 'vitest';

import { assertNoMissingIndexes } from './missingIndexes';

// A Vitest setup file: it fails a test file whose own project ran a query that needs a missing index.
afterAll(async () => {
  for (const { options } of getApps()) {
    if (options.projectId) await assertNoMissingIndexes(options.projectId);
  }
});
