import { buildOutlet, buildTemplate, buildUser } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { resolveOutletRegions, resolveTasks } from './resolveRecords';

const DIRECTORIES = {
  workers: [buildUser()],
  outlets: [
    buildOutlet({ external_code: 'O-1' }),
    buildOutlet({ id: 'merged', external_code: 'O-2', status: 'merged', merged_into: 'outlet-1' }),
    buildOutlet({ id: 'archived', external_code: 'O-3', is_archived: true }),
  ],
  templates: [buildTemplate()],
};

function toFile(record) {
  return { records: [{ rowNumber: 2, record }], errors: [] };
}

function resolveTask(overrides) {
  const task = {
    worker_email: 'worker-1@example.com',
    outlet_code: 'O-1',
    steps: ['media'],
    due_from: 1,
    due_to: 2,
  };
  return resolveTasks(toFile({ ...task, ...overrides }), DIRECTORIES);
}

test('resolves the worker, outlet and template of a task to ids', () => {
  const { records } = resolveTask({ template: 'shelf AUDIT' });

  expect(records[0].record.details).toMatchObject({
    assignee_id: 'worker-1',
    outlet_id: 'outlet-1',
    template_id: 'template-1',
  });
});

test('resolves the code of a merged outlet to the survivor', () => {
  expect(resolveTask({ outlet_code: 'O-2' }).records[0].record.details.outlet_id).toBe('outlet-1');
});

test.each([
  ['unknown_worker', { worker_email: 'nobody@example.com' }],
  ['unknown_outlet', { outlet_code: 'O-3' }],
  ['unknown_template', { template: 'Census' }],
])('reports %s with the row', (code, overrides) => {
  expect(resolveTask(overrides)).toMatchObject({ records: [], errors: [{ rowNumber: 2, code }] });
});

test('reports a region that the manager does not manage', () => {
  const { errors } = resolveOutletRegions(
    toFile({ name: 'Kiosk', region: 'south' }),
    ['North', 'South'],
    'North',
  );

  expect(errors).toMatchObject([{ rowNumber: 2, code: 'unknown_region' }]);
});
