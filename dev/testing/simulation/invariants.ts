import { addDays, getDay } from '@shelfroute/core/days';
import type { Order } from '@shelfroute/core/records/order';
import type { Task } from '@shelfroute/core/records/task';
import type { Visit } from '@shelfroute/core/records/visit';
import { summariseStatistics, sumTaskTotals } from '@shelfroute/core/statistics';
import { expect } from 'vitest';

import { buildQuestion } from '../builders';
import type { VisitEntries } from './actions';
import type { SimulatedPhone } from './SimulatedPhone';
import type { SimulatedServer } from './SimulatedServer';
import type { SimulatedWorker } from './SimulatedWorker';

function mapById<Record extends { id: string }, Value>(
  records: Record[],
  getValue: (record: Record) => Value,
) {
  return new Map(records.map((record) => [record.id, getValue(record)]));
}

/** Returns a map of the worker's finished visits, without those for which `getValue` is null. */
function mapFinishedVisits<Value>(
  worker: SimulatedWorker,
  getValue: (entries: VisitEntries) => Value | null,
) {
  const values = [...worker.finishedVisits].map(
    ([id, entries]) => [id, getValue(entries)] as const,
  );
  return new Map(values.filter(([, value]) => value !== null));
}

function sumCountedOrders(tasks: Task[], orders: Order[]): number {
  const countedIds = tasks
    .filter(({ status }) => status === 'submitted' || status === 'approved')
    .map((task) => task.current_visit_id);
  return orders
    .filter(({ id }) => countedIds.includes(id))
    .reduce((totalCents, order) => totalCents + order.total_cents, 0);
}

async function fetchDashboardTotals(server: SimulatedServer) {
  const today = getDay(Date.now(), server.members.organisation.time_zone);
  const range = { from: addDays(today, -1), to: today };
  return summariseStatistics(await server.listRecords('workerStats'), range).totals;
}

async function expectAllFiles(
  server: SimulatedServer,
  phone: SimulatedPhone,
  worker: SimulatedWorker,
  visits: Visit[],
): Promise<void> {
  const photos = worker.photos.filter(({ visitId }) => worker.finishedVisits.has(visitId));
  const expectedFiles = [
    ...photos.map(({ visitId, content }) => `${visitId} ${content}`),
    ...[...worker.facadeContentsByOutletId].map(([outletId, content]) => `${outletId} ${content}`),
  ];
  const files = await Promise.all(
    (await server.listRecords('mediaItems')).map(async ({ visit_id, outlet_id, storage_path }) => {
      return `${visit_id ?? outlet_id} ${await phone.hardware.readUploadedFile(storage_path)}`;
    }),
  );
  expect(files.sort(), 'files').toEqual(expectedFiles.sort());
  for (const visit of visits) {
    const photoIds = photos.filter(({ visitId }) => visitId === visit.id).map(({ id }) => id);
    expect(visit.media_ids, 'media_ids').toEqual(expect.arrayContaining(photoIds));
    expect(visit.received_media_count, 'received_media_count').toBe(visit.media_ids.length);
  }
}

/** Asserts that the server has exactly the work that the app confirmed to the worker. */
export async function expectNothingLost(
  server: SimulatedServer,
  phone: SimulatedPhone,
  worker: SimulatedWorker,
): Promise<void> {
  const [allVisits, orders, stockCounts, tasks, dashboard] = await Promise.all([
    server.listRecords('visits'),
    server.listRecords('orders'),
    server.listRecords('stockCounts'),
    server.listRecords('tasks'),
    fetchDashboardTotals(server),
  ]);
  const visitsInReview = allVisits.filter((visit) => 'received_at' in visit);

  expect(await phone.getBadgeCount(), 'badge').toBe(0);
  expect(
    mapById(visitsInReview, (visit) => [visit.outcome, visit.answers]),
    'visits',
  ).toEqual(
    mapFinishedVisits(worker, ({ isPossible, answer }) =>
      isPossible ? ['completed', { [buildQuestion().id]: answer }] : ['not_possible', {}],
    ),
  );
  expect(
    mapById(orders, ({ lines }) => lines.map((line) => line.qty)),
    'orders',
  ).toEqual(
    mapFinishedVisits(worker, (entries) => (entries.isPossible ? [entries.orderQuantity] : null)),
  );
  expect(
    mapById(stockCounts, ({ lines }) => lines.map((line) => line.quantity)),
    'stock',
  ).toEqual(
    mapFinishedVisits(worker, (entries) => (entries.isPossible ? [entries.stockQuantity] : null)),
  );
  await expectAllFiles(server, phone, worker, visitsInReview);
  expect(dashboard, 'dashboard').toEqual(sumTaskTotals(tasks));
  expect(dashboard.order_total_cents, 'orders total').toBe(sumCountedOrders(tasks, orders));
}
