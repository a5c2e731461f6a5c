import { getDay, getTimeOfDay } from '@shelfroute/core/days';
import { stringify } from 'csv-stringify/sync';

import type { ExportedOrder, ExportedVisit } from './exportedRecords';
import type { BatchContent } from './loadBatch';

type Row = Record<string, string | number | boolean | null>;

const PARTY_COLUMNS = [
  'outlet_code',
  'outlet_name',
  'outlet_address',
  'worker_name',
  'worker_email',
  'region',
];
const PRODUCT_COLUMNS = ['product_code', 'sku', 'product_name', 'unit', 'quantity'];
const ORDER_COLUMNS = [
  ...['order_id', 'number', 'ordered_at', ...PARTY_COLUMNS, 'tax_number'],
  ...[...PRODUCT_COLUMNS, 'unit_price', 'line_total', 'currency'],
];
const VISIT_COLUMNS = [
  ...['visit_id', 'row_type', 'started_at', 'finished_at', ...PARTY_COLUMNS, 'is_unplanned'],
  ...['outcome', 'not_possible_reason', 'not_possible_comment', 'distance_to_outlet_m'],
  ...['review_flags', 'template', 'question', 'answer', ...PRODUCT_COLUMNS],
];

function toLocalTime(isoText: string, timeZone: string): string {
  const instant = Date.parse(isoText);
  return `${getDay(instant, timeZone)} ${getTimeOfDay(instant, timeZone)}`;
}

function getPartyCells({ outlet, worker, region }: ExportedOrder | ExportedVisit): Row {
  return {
    outlet_code: outlet.external_code,
    outlet_name: outlet.name,
    outlet_address: outlet.address,
    tax_number: outlet.tax_number,
    worker_name: worker.name,
    worker_email: worker.email,
    region,
  };
}

function getProductCells(line: ExportedVisit['stock_counts'][number]): Row {
  const { external_code, name, sku, unit, quantity } = line;
  return { product_code: external_code, product_name: name, sku, unit, quantity };
}

function listOrderRows(order: ExportedOrder, timeZone: string): Row[] {
  return order.lines.map((line) => ({
    order_id: order.id,
    number: order.number,
    ordered_at: toLocalTime(order.ordered_at, timeZone),
    currency: order.currency,
    ...getPartyCells(order),
    ...getProductCells(line),
    unit_price: line.unit_price_cents / 100,
    line_total: line.total_cents / 100,
  }));
}

/** Returns a row for the visit, one for each answer and one for each counted product. */
function listVisitRows(visit: ExportedVisit, timeZone: string): Row[] {
  const cells = {
    visit_id: visit.id,
    started_at: toLocalTime(visit.started_at, timeZone),
    finished_at: toLocalTime(visit.finished_at, timeZone),
    ...getPartyCells(visit),
    is_unplanned: visit.is_unplanned,
    outcome: visit.outcome,
    not_possible_reason: visit.not_possible_reason,
    not_possible_comment: visit.not_possible_comment,
    distance_to_outlet_m: visit.distance_to_outlet_m,
    review_flags: visit.review_flags.join(' '),
    template: visit.template?.title ?? null,
  };
  return [
    { ...cells, row_type: 'visit' },
    ...visit.answers.map(({ label, value }) => ({
      ...cells,
      row_type: 'answer',
      question: label,
      answer: Array.isArray(value) ? value.join(' | ') : value,
    })),
    ...visit.stock_counts.map((line) => ({
      ...cells,
      row_type: 'stock',
      ...getProductCells(line),
    })),
  ];
}

/** With semicolons, numbers have a decimal comma, as Excel expects in the same locales. */
export function formatCsv(content: BatchContent, delimiter: ',' | ';'): string {
  const { subject, records, timeZone } = content;
  const rows =
    subject === 'orders'
      ? records.flatMap((order) => listOrderRows(order, timeZone))
      : records.flatMap((visit) => listVisitRows(visit, timeZone));
  const decimalSeparator = delimiter === ';' ? ',' : '.';
  return stringify(rows, {
    columns: subject === 'orders' ? ORDER_COLUMNS : VISIT_COLUMNS,
    header: true,
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_string: true,
    cast: {
      boolean: String,
      // A negative number starts with a minus sign and is no formula.
      number: (value) => ({
        value: String(value).replace('.', decimalSeparator),
        escape_formulas: false,
      }),
    },
  });
}
