import { PROJECT_ID } from '@shelfroute/dev/ports';
import { assertNoMissingIndexes } from '@shelfroute/dev/testing/missingIndexes';

/** Playwright's global teardown: it fails the run if any query of the run needs a missing index. */
export default function checkIndexes(): Promise<void> {
  return assertNoMissingIndexes(PROJECT_ID);
}
