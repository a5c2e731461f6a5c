import { buildOutlet, buildTask, buildUser } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { assertValidAssignment } from './assignment';

const ASSIGNMENT = {
  details: buildTask(),
  outlet: buildOutlet(),
  assignee: buildUser(),
  template: null,
};

test('accepts a pending outlet for its creator', () => {
  const outlet = buildOutlet({ status: 'pending', owner_id: 'worker-1' });

  expect(() => assertValidAssignment({ ...ASSIGNMENT, outlet })).not.toThrow();
});

test.each([
  [
    "another worker's pending outlet",
    'outlet_pending',
    { outlet: buildOutlet({ status: 'pending', owner_id: 'worker-2' }) },
  ],
  ['an archived outlet', 'outlet_unavailable', { outlet: buildOutlet({ is_archived: true }) }],
  ['a merged outlet', 'outlet_unavailable', { outlet: buildOutlet({ status: 'merged' }) }],
  ['an inactive worker', 'assignee_unavailable', { assignee: buildUser({ active: false }) }],
  ['a manager as assignee', 'assignee_unavailable', { assignee: buildUser({ role: 'manager' }) }],
  [
    'a questionnaire with no template',
    'template_required',
    { details: buildTask({ steps: ['questionnaire'] }) },
  ],
  ['an empty due window', 'invalid_due_window', { details: buildTask({ due_from: 1, due_to: 1 }) }],
])('refuses %s with %s', (_situation, code, fields) => {
  expect(() => assertValidAssignment({ ...ASSIGNMENT, ...fields })).toThrow(
    expect.objectContaining({ code }),
  );
});
