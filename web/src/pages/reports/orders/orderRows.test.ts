import { buildOrder, buildTask } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { getExportStatus, orderSource } from './orderRows';

test.each([
  ['awaiting_approval', { is_approved: false }, 'api'],
  ['awaiting_export', { is_approved: true }, 'api'],
  ['approved', { is_approved: true }, 'none'],
  ['exported', { is_approved: true, status: 'exported' }, 'none'],
  ['export_failed', { is_approved: true, status: 'export_failed' }, 'file'],
])('the export status is %s for %o with integration mode %s', (expected, fields, mode) => {
  expect(getExportStatus(buildOrder(fields), mode)).toBe(expected);
});

test.each([
  ['reads the order of a task with an order total', ['media'], 4550, true],
  ['reads an order of free products', ['order'], 0, true],
  ['reads no order for a task without one', ['media'], 0, false],
])('%s', (_title, steps, order_total_cents, expected) => {
  const task = buildTask({ steps, result: { outcome: 'completed', order_total_cents } });

  expect(orderSource.isRelevant(task)).toBe(expected);
});
