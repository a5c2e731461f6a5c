import type { IntegrationSettings } from '@shelfroute/core/records/integration';
import { getReferencedVersionId } from '@shelfroute/core/records/template';
import type { Visit } from '@shelfroute/core/records/visit';
import { compact } from 'es-toolkit';

import { fetchOrganisation, fetchRecordsById } from '../../shared/collections';
import { followMerges } from '../../shared/followMerges';
import type { ExportBatch } from '../records';
import { fetchIntegrationSettings } from '../settings';
import {
  type ExportedOrder,
  type ExportedVisit,
  type References,
  toExportedOrder,
  toExportedVisit,
} from './exportedRecords';

export type BatchContent = {
  batch: ExportBatch;
  settings: IntegrationSettings;
  timeZone: string;
} & (
  { subject: 'orders'; records: ExportedOrder[] } | { subject: 'visits'; records: ExportedVisit[] }
);

/** A phone chooses these ids, so a record of another organisation counts as missing. */
async function fetchOwnRecords<Name extends 'outlets' | 'products' | 'templates'>(
  orgId: string,
  name: Name,
  ids: string[],
) {
  const records = await fetchRecordsById(name, ids);
  return new Map([...records].filter(([, record]) => record.org_id === orgId));
}

async function loadReferences(
  orgId: string,
  visits: Visit[],
  attachments: { lines: { product_id: string }[] }[],
): Promise<References> {
  const productIds = attachments.flatMap(({ lines }) => lines.map((line) => line.product_id));
  const [outlets, products, users] = await Promise.all([
    fetchOwnRecords(
      orgId,
      'outlets',
      visits.map((visit) => visit.outlet_id),
    ),
    fetchOwnRecords(orgId, 'products', productIds),
    fetchRecordsById(
      'users',
      visits.map((visit) => visit.owner_id),
    ),
  ]);
  for (const [id, outlet] of outlets) outlets.set(id, await followMerges(outlet));
  return { outlets, products, users };
}

async function loadOrders({ org_id, record_ids }: ExportBatch, visits: Visit[], currency: string) {
  const orders = await fetchRecordsById('orders', record_ids);
  const references = await loadReferences(org_id, visits, [...orders.values()]);
  return visits.flatMap((visit) => {
    const order = orders.get(visit.id);
    return order ? [toExportedOrder(order, visit, currency, references)] : [];
  });
}

async function loadVisits({ org_id, record_ids }: ExportBatch, visits: Visit[]) {
  const [stockCounts, tasks, templates] = await Promise.all([
    fetchRecordsById('stockCounts', record_ids),
    fetchRecordsById(
      'tasks',
      visits.map((visit) => visit.task_id),
    ),
    fetchOwnRecords(org_id, 'templates', compact(visits.map(getReferencedVersionId))),
  ]);
  const references = await loadReferences(org_id, visits, [...stockCounts.values()]);
  return visits.map((visit) =>
    toExportedVisit(visit, { ...references, stockCounts, tasks, templates }),
  );
}

export async function loadBatch(batch: ExportBatch): Promise<BatchContent> {
  const [organisation, settings, visitsById] = await Promise.all([
    fetchOrganisation(batch.org_id),
    fetchIntegrationSettings(batch.org_id),
    // An order has the id of its visit.
    fetchRecordsById('visits', batch.record_ids),
  ]);
  const visits = [...visitsById.values()];
  const context = { batch, settings, timeZone: organisation.time_zone };
  return batch.subject === 'orders'
    ? {
        ...context,
        subject: 'orders',
        records: await loadOrders(batch, visits, organisation.currency),
      }
    : { ...context, subject: 'visits', records: await loadVisits(batch, visits) };
}
