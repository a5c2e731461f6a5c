import {
  buildDeviceVisit,
  buildOutlet,
  buildTask,
  buildUser,
  buildVisit,
} from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { DAY_MS } from './days';
import {
  createUnplannedTask,
  getTaskConflict,
  isTaskOfVisit,
  startTask,
  submitTask,
} from './taskTransitions';

const FIGURES = { order_total_cents: 0, out_of_stock_count: 0 };

test.each([
  ['planned', 'in_progress'],
  ['missed', 'in_progress'],
  ['submitted', 'submitted'],
  ['approved', 'approved'],
  ['cancelled', 'cancelled'],
])('a start leaves a %s task %s', (status, expectedStatus) => {
  expect(startTask(buildTask({ status }), buildDeviceVisit()).status).toBe(expectedStatus);
});

test.each([
  ['returned-visit', 'in_progress'],
  [null, 'returned'],
])(
  'a start with previous_visit_id %s leaves a returned task %s',
  (previous_visit_id, expectedStatus) => {
    const task = buildTask({ status: 'returned', current_visit_id: 'returned-visit' });

    expect(startTask(task, buildDeviceVisit({ previous_visit_id })).status).toBe(expectedStatus);
  },
);

test('a visit that starts after due_to is late', () => {
  const task = buildTask({ due_from: Date.now() - DAY_MS });

  expect(submitTask(task, buildVisit(), FIGURES).result.is_late).toBe(true);
});

test('a redo after due_to is on time if the first visit was', () => {
  const due_from = Date.now() - DAY_MS;
  const task = buildTask({ due_from, status: 'returned', first_started_at: due_from });

  expect(submitTask(task, buildVisit(), FIGURES).result.is_late).toBe(false);
});

test.each([
  [{ status: 'missed' }, null],
  [{ status: 'cancelled' }, 'task_changed'],
  [{ assignee_id: 'worker-2' }, 'task_changed'],
  [{ outlet_id: 'outlet-2' }, 'task_changed'],
  [{ status: 'approved' }, 'duplicate_visit'],
])('a task with %o has the conflict %s', (fields, expectedConflict) => {
  expect(getTaskConflict(buildTask(fields), buildDeviceVisit(), ['outlet-1'])).toBe(
    expectedConflict,
  );
});

test.each([{ org_id: 'org-2' }, { assignee_id: 'worker-2' }])(
  'a task with %o is foreign to the visit',
  (fields) => {
    expect(isTaskOfVisit(buildTask(fields), buildDeviceVisit())).toBe(false);
  },
);

test('an unplanned visit dated 1970 belongs to the day of its receipt', () => {
  const receivedAt = Date.now();
  const visit = buildDeviceVisit({ started_at: 0 });

  expect(createUnplannedTask(visit, buildOutlet(), buildUser(), receivedAt).due_from).toBe(
    receivedAt,
  );
});
