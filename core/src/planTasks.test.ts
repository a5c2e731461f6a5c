import { buildTask } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { reconcilePlanTask } from './planTasks';

const NOW = Date.parse('2027-03-01T12:00Z');

function reconcileRemovedTask(fields) {
  const stored = buildTask({ plan_id: 'plan-1', due_from: NOW + 1, ...fields });
  return reconcilePlanTask({
    id: stored.id,
    planId: 'plan-1',
    stored,
    assignment: undefined,
    now: NOW,
  });
}

test('deletes a future planned task that the plan no longer requires', () => {
  expect(reconcileRemovedTask({})).toMatchObject({ status: 'cancelled', is_deleted: true });
});

test.each([
  ['whose window has begun', { due_from: NOW }],
  ['that was started', { status: 'in_progress' }],
  ['that a manager changed', { plan_id: null }],
])('leaves a task %s', (_state, fields) => {
  expect(reconcileRemovedTask(fields)).toBeNull();
});
