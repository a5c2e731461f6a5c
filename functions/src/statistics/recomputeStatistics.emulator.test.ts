import { addDays, DAY_MS, getDay, toInstant } from '@shelfroute/core/days';
import { buildTask } from '@shelfroute/dev/testing/builders';
import { saveRecords } from '@shelfroute/dev/testing/functionHarness';
import { createVisitScenario, fetchDashboard } from '@shelfroute/dev/testing/visitScenario';
import { expect, test } from 'vitest';

import { fetchRecords, queryOrganisation } from '../shared/collections';
import { writeTasks } from '../tasks/writeTasks';
import { rebuildStatistics } from './rebuildStatistics';
import { recomputeStatistics } from './recomputeStatistics';

test('changing the time zone moves a task to its new day', async () => {
  const day = getDay(Date.now(), 'Europe/Berlin');
  const scenario = await createVisitScenario({
    due_from: toInstant(day, '22:00', 'Europe/Berlin'),
  });
  await scenario.fetchTotals();
  const organisation = { ...scenario.organisation, time_zone: 'Asia/Tokyo' };
  await saveRecords('organisations', organisation);

  await rebuildStatistics(organisation.id);

  const { days } = await fetchDashboard(organisation);
  expect(days.filter(({ totals }) => totals.planned_count > 0)).toMatchObject([
    { day: addDays(day, 1) },
  ]);
});

test('counts more days than one invocation recomputes', async () => {
  const { org_id, worker, fetchTotals } = await createVisitScenario({ status: 'cancelled' });
  const taskIds = Array.from({ length: 70 }, (_, index) => `${org_id}_${index}`);

  await writeTasks(taskIds, (_stored, id) =>
    buildTask({
      id,
      org_id,
      assignee_id: worker.id,
      due_from: Date.now() + taskIds.indexOf(id) * DAY_MS,
    }),
  );

  expect((await fetchTotals()).planned_count).toBe(70);
});

test('loses no task that is written during a recomputation', async () => {
  const scenario = await createVisitScenario();
  const [marker] = await fetchRecords(queryOrganisation('statisticsMarkers', scenario.org_id));

  await Promise.all([
    recomputeStatistics(marker),
    recomputeStatistics(marker),
    scenario.addTask({ due_from: scenario.task.due_from }),
  ]);

  expect((await scenario.fetchTotals()).planned_count).toBe(2);
});

test('leaves a marker that changed after the event to the later event', async () => {
  const scenario = await createVisitScenario();
  const markers = queryOrganisation('statisticsMarkers', scenario.org_id);
  const [outdatedMarker] = await fetchRecords(markers);
  await scenario.addTask({ due_from: scenario.task.due_from });

  await recomputeStatistics(outdatedMarker);

  expect(await fetchRecords(markers)).toHaveLength(1);
});
