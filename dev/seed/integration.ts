import { HOUR_MS, MINUTE_MS } from '@shelfroute/core/days';
import { createDefaultSettings, type ExportFailure } from '@shelfroute/core/records/integration';
import type { ExportSubject, IntegrationRun } from '@shelfroute/core/records/integrationRun';
import type { Order } from '@shelfroute/core/records/order';
import type { Visit } from '@shelfroute/core/records/visit';
import type { ExportBatch } from '@shelfroute/functions/integration/records';
import { sortBy } from 'es-toolkit';

import { DEMO_ORG_ID } from '../testLogins';
import { getCyclicItem } from './random';

const FIRST_ORDER_NUMBER = 1001;
const BATCH_SIZE = 12;
const STORAGE_ERROR = { origin: 'app', code: 'storage_unavailable', parameters: {} } as const;

function buildRun(started_at: number, fields: Partial<IntegrationRun>): IntegrationRun {
  return {
    id: `demo-run-${started_at}`,
    org_id: DEMO_ORG_ID,
    direction: 'import',
    subject: 'products',
    file_name: null,
    batch_id: null,
    started_at,
    finished_at: started_at + 4000,
    records: 0,
    created_count: 0,
    updated_count: 0,
    errors: [],
    error_count: 0,
    failure: null,
    ...fields,
  };
}

function buildBatch(
  subject: ExportSubject,
  records: { id: string }[],
  created_at: number,
): ExportBatch {
  return {
    id: `demo-batch-${subject}-${created_at}`,
    org_id: DEMO_ORG_ID,
    subject,
    record_ids: records.map(({ id }) => id),
    file_format: 'json',
    created_at,
    is_open: false,
    has_failed: false,
  };
}

function buildExportRun({ id, subject, record_ids, created_at, has_failed }: ExportBatch) {
  const result = has_failed ? { failure: STORAGE_ERROR } : { records: record_ids.length };
  return buildRun(created_at, { direction: 'export', subject, batch_id: id, ...result });
}

function buildImportRuns(now: number): IntegrationRun[] {
  const parameters = { column: 'Price', value: 'on request' };
  const priceError = { origin: 'file', code: 'invalid_price', parameters, label: null } as const;
  return [
    buildRun(now - 3 * HOUR_MS, {
      file_name: 'prices.xlsx',
      records: 118,
      updated_count: 14,
      errors: [17, 64].map((row_number) => ({ ...priceError, row_number })),
      error_count: 2,
    }),
    buildRun(now - 26 * HOUR_MS, {
      subject: 'outlets',
      file_name: 'outlets.csv',
      records: 240,
      created_count: 3,
      updated_count: 1,
    }),
    buildRun(now - 27 * HOUR_MS, { file_name: 'products.xlsx', records: 120 }),
  ];
}

/** Returns the records of a file exchange that has exported all approved work except the last order. */
export function buildIntegration(visits: Visit[], orders: Order[], now: number) {
  const approvedVisits = sortBy(
    visits.filter((visit) => visit.export_status),
    ['started_at'],
  );
  const orderIds = new Set(orders.map(({ id }) => id));
  const orderVisits = approvedVisits.filter(({ id }) => orderIds.has(id));
  const numbersById = new Map(orderVisits.map(({ id }, index) => [id, FIRST_ORDER_NUMBER + index]));
  const failedVisit = getCyclicItem(orderVisits, orderVisits.length - 1);
  const lastJobAt = now - 25 * MINUTE_MS;

  const exportBatches = [
    { ...buildBatch('orders', [failedVisit], lastJobAt), is_open: true, has_failed: true },
    buildBatch('visits', approvedVisits.slice(-BATCH_SIZE), lastJobAt - HOUR_MS + 2000),
    buildBatch('orders', orderVisits.slice(-BATCH_SIZE, -1), lastJobAt - HOUR_MS),
  ];
  const failure: ExportFailure = {
    id: `orders_${failedVisit.id}`,
    org_id: DEMO_ORG_ID,
    subject: 'orders',
    record_id: failedVisit.id,
    outlet_name: failedVisit.outlet_name,
    worker_name: failedVisit.owner_name,
    order_number: numbersById.get(failedVisit.id) ?? null,
    failed_at: lastJobAt,
    error: STORAGE_ERROR,
  };

  return {
    visits: visits.map((visit): Visit => ({
      ...visit,
      export_status: visit.export_status && 'exported',
    })),
    orders: orders.map((order): Order => {
      const number = numbersById.get(order.id);
      const status = order.id === failedVisit.id ? 'export_failed' : 'exported';
      return number ? { ...order, number, status } : order;
    }),
    integrationSettings: [
      {
        ...createDefaultSettings(DEMO_ORG_ID),
        transport: 'files',
        next_order_number: FIRST_ORDER_NUMBER + orderVisits.length,
        last_job_at: lastJobAt,
      },
    ],
    integrationRuns: [...exportBatches.map(buildExportRun), ...buildImportRuns(now)],
    exportBatches,
    exportFailures: [failure],
  };
}
