import { offsetCoordinates } from '@shelfroute/core/geo';
import { buildOutlet, OUTLET_POSITION } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { indexPossibleDuplicates } from './duplicateIndex';

const PENDING_OUTLET = buildOutlet({ id: 'pending', name: 'Corner Mkt', status: 'pending' });

test.each([29, -29])('finds a similar outlet %i m to the north', (northM) => {
  const approved = buildOutlet(offsetCoordinates(OUTLET_POSITION, northM, 0));

  const index = indexPossibleDuplicates([approved, PENDING_OUTLET]);

  expect(index.get('pending')).toMatchObject([{ outlet: approved }]);
});

test('ignores a distant outlet at the same latitude', () => {
  const approved = buildOutlet(offsetCoordinates(OUTLET_POSITION, 0, 500));

  expect(indexPossibleDuplicates([approved, PENDING_OUTLET]).size).toBe(0);
});

test('ignores an archived outlet', () => {
  const archived = buildOutlet({ is_archived: true });

  expect(indexPossibleDuplicates([archived, PENDING_OUTLET]).size).toBe(0);
});
