import { buildOutlet, buildTask, buildTemplate, buildUser } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { DAY_MS } from './days';
import { cancelTask, deleteTask, editTask } from './taskEdits';

const NOW = Date.now();

function applyEdit(task, fields = {}) {
  return editTask(
    task,
    { details: task, outlet: buildOutlet(), assignee: buildUser(), template: null, ...fields },
    NOW,
  );
}

test('reassigning keeps the earlier assignee, whose visit may still arrive', () => {
  const task = applyEdit(buildTask(), { assignee: buildUser({ id: 'worker-2' }) });

  expect(task.assignee_ids).toEqual(['worker-1', 'worker-2']);
});

test('reassigning a started task makes it planned again', () => {
  const started = buildTask({ status: 'in_progress', current_visit_id: 'visit-1' });

  const task = applyEdit(started, { assignee: buildUser({ id: 'worker-2' }) });

  expect(task).toMatchObject({ status: 'planned', current_visit_id: null });
});

test('editing a started task keeps its template version', () => {
  const started = buildTask({
    status: 'in_progress',
    template_id: 'template-1',
    template_version: 1,
  });

  expect(applyEdit(started, { template: buildTemplate({ version: 2 }) }).template_version).toBe(1);
});

test.each([
  [1, 'planned'],
  [-1, 'missed'],
])('a missed task moved to %i days from now is %s', (dayOffset, expectedStatus) => {
  const details = buildTask({ due_from: NOW + dayOffset * DAY_MS });

  expect(applyEdit(buildTask({ status: 'missed' }), { details }).status).toBe(expectedStatus);
});

test.each(['submitted', 'approved', 'cancelled'])('refuses to edit a task that is %s', (status) => {
  expect(() => applyEdit(buildTask({ status }))).toThrow(
    expect.objectContaining({ code: 'task_not_editable' }),
  );
});

test('refuses to delete a started task', () => {
  expect(() => deleteTask(buildTask({ status: 'in_progress' }))).toThrow(
    expect.objectContaining({ code: 'task_not_planned' }),
  );
});

test.each([cancelTask, deleteTask])('repeating %o changes nothing', (change) => {
  const task = change(buildTask());

  expect(change(task)).toEqual(task);
});
