import { randomUUID } from 'node:crypto';

import { MAX_TASKS_PER_REQUEST } from '@shelfroute/core/callables/tasks';
import { DAY_MS, getDay } from '@shelfroute/core/days';
import { buildTemplate } from '@shelfroute/dev/testing/builders';
import { callAs, saveRecords } from '@shelfroute/dev/testing/functionHarness';
import { createVisitScenario } from '@shelfroute/dev/testing/visitScenario';
import { beforeEach, describe, expect, test } from 'vitest';

import { fetchRecords, queryOrganisation } from '../shared/collections';
import { cancelTasks, createTasks, handOverTasks } from '.';

let scenario;

beforeEach(async () => {
  scenario = await createVisitScenario();
});

describe('createTasks', () => {
  const assignTasks = (...overrides) =>
    callAs(scenario.manager, createTasks, {
      request_id: 'request-1',
      tasks: overrides.map((fields) => ({ ...scenario.taskDetails, ...fields })),
    });

  test('creates no duplicate when a request is repeated', async () => {
    await assignTasks({});

    expect(await assignTasks({})).toEqual({ created_count: 0, existing_count: 1 });
  });

  test('records the latest version of the template', async () => {
    const { org_id } = scenario;
    const template_id = randomUUID();
    await saveRecords(
      'templates',
      buildTemplate({ org_id, template_id, version: 1, is_latest: false }),
      buildTemplate({ org_id, template_id, version: 2 }),
    );

    await assignTasks({ template_id, steps: ['questionnaire'] });

    const query = queryOrganisation('tasks', org_id).where('template_id', '==', template_id);
    expect(await fetchRecords(query)).toMatchObject([{ template_version: 2, status: 'planned' }]);
  });

  test('creates nothing when one task of the request is invalid', async () => {
    await expect(assignTasks({}, { due_to: 0 })).rejects.toMatchObject({
      code: 'invalid_due_window',
    });

    expect((await scenario.fetchTotals()).planned_count).toBe(1);
  });

  test("writes one statistics marker for all of a worker's tasks", async () => {
    const tasks = Array.from({ length: MAX_TASKS_PER_REQUEST }, (_, index) => ({
      instructions: `${index}`,
    }));

    await assignTasks(...tasks);

    expect(
      await fetchRecords(queryOrganisation('statisticsMarkers', scenario.org_id)),
    ).toHaveLength(1);
  });
});

test('cancelTasks changes nothing when one of the tasks is submitted', async () => {
  const submitted = await scenario.addTask({ status: 'submitted' });
  const request = { task_ids: [scenario.task.id, submitted.id], is_deleted: false };

  await expect(callAs(scenario.manager, cancelTasks, request)).rejects.toMatchObject({
    code: 'task_not_editable',
  });

  expect((await scenario.fetchTask()).status).toBe('planned');
});

describe('handOverTasks', () => {
  function handOverDay() {
    const { manager, worker, colleague, task, organisation } = scenario;
    const day = getDay(task.due_from, organisation.time_zone);
    return callAs(manager, handOverTasks, {
      from_worker_id: worker.id,
      to_worker_id: colleague.id,
      from_day: day,
      to_day: day,
    });
  }

  test('reassigns only the tasks of the range', async () => {
    const later = await scenario.addTask({ due_from: Date.now() + 2 * DAY_MS });

    await handOverDay();

    expect((await scenario.fetchTask()).assignee_id).toBe(scenario.colleague.id);
    expect((await scenario.fetchTask(later.id)).assignee_id).toBe(scenario.worker.id);
  });

  test("skips a task at the worker's pending outlet", async () => {
    const outlet = await scenario.addOutlet({ status: 'pending', owner_id: scenario.worker.id });
    await scenario.addTask({ outlet_id: outlet.id, due_from: scenario.task.due_from });

    expect(await handOverDay()).toEqual({ reassigned_count: 1, skipped_count: 1 });
  });
});
