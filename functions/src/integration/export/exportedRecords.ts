import { getTrustedStart } from '@shelfroute/core/deviceClock';
import { getLineTotalCents } from '@shelfroute/core/money';
import type { Order } from '@shelfroute/core/records/order';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Product } from '@shelfroute/core/records/product';
import type { StockCount } from '@shelfroute/core/records/stockCount';
import type { Task } from '@shelfroute/core/records/task';
import { getReferencedVersionId, type Template } from '@shelfroute/core/records/template';
import type { User } from '@shelfroute/core/records/user';
import type { Visit } from '@shelfroute/core/records/visit';
import { pick } from 'es-toolkit';

// The shapes below are the public contract in docs/openapi.yaml.

/** The organisation's records that a batch refers to, by id. */
export interface References {
  /** A merged outlet's id leads to the surviving outlet. */
  outlets: Map<string, Outlet>;
  products: Map<string, Product>;
  users: Map<string, User>;
}

interface VisitReferences extends References {
  tasks: Map<string, Task>;
  templates: Map<string, Template>;
  stockCounts: Map<string, StockCount>;
}

const toIsoText = (instant: number) => new Date(instant).toISOString();

function describeParties(visit: Visit, { outlets, users }: References) {
  const outlet = outlets.get(visit.outlet_id);
  return {
    outlet: {
      id: outlet?.id ?? visit.outlet_id,
      external_code: outlet?.external_code ?? null,
      name: outlet?.name ?? visit.outlet_name,
      address: outlet?.address ?? '',
      legal_name: outlet?.legal_name ?? null,
      tax_number: outlet?.tax_number ?? null,
      tax_registration_code: outlet?.tax_registration_code ?? null,
    },
    worker: {
      id: visit.owner_id,
      name: visit.owner_name,
      email: users.get(visit.owner_id)?.email ?? null,
    },
    region: visit.region,
  };
}

function describeProduct(
  line: Pick<Product, 'name' | 'sku'> & { product_id: string },
  { products }: References,
) {
  const product = products.get(line.product_id);
  return {
    ...pick(line, ['product_id', 'name', 'sku']),
    external_code: product?.external_code || null,
    unit: product?.unit ?? '',
  };
}

export function toExportedOrder(
  order: Order,
  visit: Visit,
  currency: string,
  references: References,
) {
  return {
    id: order.id,
    number: String(order.number),
    visit_id: visit.id,
    ordered_at: toIsoText(getTrustedStart(visit, visit.received_at)),
    ...describeParties(visit, references),
    currency,
    total_cents: order.total_cents,
    lines: order.lines.map((line) => ({
      ...describeProduct(line, references),
      quantity: line.qty,
      unit_price_cents: line.unit_price_cents,
      total_cents: getLineTotalCents(line),
    })),
  };
}
export type ExportedOrder = ReturnType<typeof toExportedOrder>;

export function toExportedVisit(visit: Visit, references: VisitReferences) {
  const template = references.templates.get(getReferencedVersionId(visit) ?? '');
  const stockLines = references.stockCounts.get(visit.id)?.lines ?? [];
  return {
    ...pick(visit, ['id', 'task_id', 'outcome', 'not_possible_reason', 'not_possible_comment']),
    is_unplanned: references.tasks.get(visit.task_id)?.origin === 'unplanned',
    ...describeParties(visit, references),
    started_at: toIsoText(visit.started_at),
    finished_at: toIsoText(visit.finished_at),
    received_at: toIsoText(visit.received_at),
    ...pick(visit, ['start_lat', 'start_lon', 'distance_to_outlet_m', 'review_flags']),
    media_count: visit.media_ids.length,
    template: template ? pick(template, ['template_id', 'version', 'title']) : null,
    answers: (template?.questions ?? []).flatMap(({ id, label, type }) => {
      const value = visit.answers[id];
      return value === undefined ? [] : [{ question_id: id, label, type, value }];
    }),
    stock_counts: stockLines.map((line) => ({
      ...describeProduct(line, references),
      quantity: line.quantity,
    })),
  };
}
export type ExportedVisit = ReturnType<typeof toExportedVisit>;
