import { createDefaultSettings } from '@shelfroute/core/records/integration';
import {
  buildOrder,
  buildOutlet,
  buildQuestion,
  buildStockCount,
  buildTask,
  buildTemplate,
  buildVisit,
} from '@shelfroute/dev/testing/builders';
import { parse } from 'csv-parse/sync';
import { SaxesParser } from 'saxes';
import { expect, test } from 'vitest';

import { toExportedOrder, toExportedVisit } from './exportedRecords';
import { formatBatch } from './formatBatch';

const STARTED_AT = Date.parse('2027-01-10T23:30Z');
const TIMES = {
  started_at: STARTED_AT,
  finished_at: STARTED_AT,
  sent_at: STARTED_AT,
  received_at: STARTED_AT,
};
const CONTEXT = { batch: { id: 'batch-1', created_at: 0 }, timeZone: 'Europe/Berlin' };

const indexById = (record) => new Map([[record.id, record]]);
const buildReferences = (outlet) => ({
  outlets: indexById(buildOutlet(outlet)),
  products: new Map(),
  users: new Map(),
});

function formatOrder(format, { outlet, settings } = {}) {
  const order = toExportedOrder(
    buildOrder({ number: 7 }),
    buildVisit(TIMES),
    'EUR',
    buildReferences(outlet),
  );
  const content = {
    ...CONTEXT,
    subject: 'orders',
    records: [order],
    settings: { ...createDefaultSettings('org-1'), ...settings },
  };
  return formatBatch(content, format).content;
}

function formatVisit(format, fields) {
  const template = buildTemplate({
    questions: [buildQuestion({ id: 'temperature', type: 'number', label: 'Freezer, °C' })],
  });
  const visit = buildVisit({
    template_id: template.template_id,
    template_version: template.version,
    ...fields,
  });
  const record = toExportedVisit(visit, {
    ...buildReferences(),
    templates: indexById(template),
    tasks: indexById(buildTask({ origin: 'unplanned' })),
    stockCounts: indexById(buildStockCount()),
  });
  return formatBatch({ ...CONTEXT, subject: 'visits', records: [record] }, format).content;
}

const parseCsv = (text, delimiter = ',') => parse(text, { bom: true, columns: true, delimiter });

function listXmlTexts(xml) {
  const texts = [];
  const parser = new SaxesParser();
  parser.on('text', (text) => texts.push(text));
  parser.write(xml).close();
  return texts;
}

test('CSV starts with the byte order mark by which Excel recognises UTF-8', () => {
  expect(formatOrder('csv')[0]).toBe('\uFEFF');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'CSV keeps the name %s from being a formula',
  (name) => {
    expect(parseCsv(formatOrder('csv', { outlet: { name } }))[0].outlet_name).toBe(`'${name}`);
  },
);

test('CSV with semicolons has decimal commas', () => {
  expect(parseCsv(formatOrder('csv_semicolon'), ';')).toMatchObject([
    { unit_price: '45,5', line_total: '182' },
  ]);
});

test('CSV has a row for the visit, each answer and each stock count', () => {
  expect(parseCsv(formatVisit('csv', { answers: { temperature: -18 } }))).toMatchObject([
    { row_type: 'visit', is_unplanned: 'true' },
    { row_type: 'answer', question: 'Freezer, °C', answer: '-18' },
    { row_type: 'stock' },
  ]);
});

test('JSON has the outcome and reason of a visit that was not possible', () => {
  const fields = { outcome: 'not_possible', not_possible_reason: 'closed' };

  expect(JSON.parse(formatVisit('json', fields)).items).toMatchObject([fields]);
});

test("CommerceML dates an order in the organisation's time zone", () => {
  expect(formatOrder('commerceml')).toMatch(/<Дата>2027-01-11<.+<Время>00:30:00</s);
});

test('CommerceML states the VAT that the total includes', () => {
  expect(formatOrder('commerceml', { settings: { vat_rate: 20 } })).toMatch(
    /<УчтеноВСумме>true<\/УчтеноВСумме>\s*<Сумма>30.33</,
  );
});

test('CommerceML keeps markup in a name as text', () => {
  const name = 'M&S <b> &lt; &nbsp; &#65;';

  expect(listXmlTexts(formatOrder('commerceml', { outlet: { name } }))).toContain(name);
});

test('CommerceML drops a character that XML forbids', () => {
  expect(listXmlTexts(formatOrder('commerceml', { outlet: { name: 'Ki\u0001osk' } }))).toContain(
    'Kiosk',
  );
});
