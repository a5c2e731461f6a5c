import { encodeUtf8 } from '@shelfroute/dev/testing/importFiles';
import { describe, expect, test } from 'vitest';

import { readImportFile } from '../readImportFile';

/** Returns the record of a one-row file, or the code of its error. */
async function readRow(kind, header, row) {
  const { records, errors } = await readImportFile(encodeUtf8(header, row), {
    kind,
    timeZone: 'UTC',
  });
  return records[0]?.record ?? errors[0].code;
}

describe('products', () => {
  test('leaves out the field of an empty cell', async () => {
    expect(await readRow('products', 'name;barcode;price', 'Tea;;-')).toStrictEqual({
      name: 'Tea',
    });
  });

  test('accepts a file of codes and prices', async () => {
    expect(await readRow('products', 'code;price', 'P-1;5')).toEqual({
      external_code: 'P-1',
      price_cents: 500,
    });
  });

  test.each([
    ['missing_value', 'P-1;;5'],
    ['too_long', `P-1;${'x'.repeat(301)};5`],
    ['formula_error', 'P-1;#N/A;5'],
  ])('reports %s', async (code, row) => {
    expect(await readRow('products', 'code;name;price', row)).toBe(code);
  });
});

describe('outlets', () => {
  const HEADER = 'Название;Адрес;Тип;Широта;Долгота';

  test('reads Russian types and decimal commas', async () => {
    expect(await readRow('outlets', HEADER, 'Здоровье;;Аптека;55,755;37,617')).toEqual({
      name: 'Здоровье',
      type: 'pharmacy',
      lat: 55.755,
      lon: 37.617,
    });
  });

  test('treats zero coordinates as no position', async () => {
    expect(await readRow('outlets', HEADER, ';ул. Ленина, 5;;0;0')).toEqual({
      address: 'ул. Ленина, 5',
    });
  });

  test.each([
    ['missing_name_or_address', ';;Аптека;;'],
    ['incomplete_position', 'Здоровье;;;55,755;'],
    ['invalid_degrees', 'Здоровье;;;155;37'],
  ])('reports %s', async (code, row) => {
    expect(await readRow('outlets', HEADER, row)).toBe(code);
  });
});

describe('tasks', () => {
  const HEADER = 'worker_email;outlet_code;template;steps;due_from;due_to';

  test('reads a date without times as the whole day', async () => {
    expect(
      await readRow('tasks', HEADER, 'Anna@Example.com;O-1;;Заказ, фото;25.03.2027;25.03.2027'),
    ).toEqual({
      worker_email: 'anna@example.com',
      outlet_code: 'O-1',
      steps: ['media', 'order'],
      due_from: Date.parse('2027-03-25T00:00Z'),
      due_to: Date.parse('2027-03-25T23:59Z'),
    });
  });

  test('reads an end without a date as the day of the start', async () => {
    const task = await readRow('tasks', HEADER, 'a@example.com;O-1;;order;2027-03-25 09:00;18:00');

    expect(task.due_to).toBe(Date.parse('2027-03-25T18:00Z'));
  });

  test('adds the questionnaire step of a template', async () => {
    const task = await readRow(
      'tasks',
      HEADER,
      'a@example.com;O-1;Shelf audit;stock check;2027-03-25;',
    );

    expect(task.steps).toEqual(['questionnaire', 'stock']);
  });

  test.each([
    ['invalid_email', 'Anna;O-1;;order;2027-03-25;'],
    ['invalid_steps', 'a@example.com;O-1;;order, dance;2027-03-25;'],
    ['missing_template', 'a@example.com;O-1;;questionnaire;2027-03-25;'],
    ['end_before_start', 'a@example.com;O-1;;order;2027-03-25;2027-03-24'],
  ])('reports %s', async (code, row) => {
    expect(await readRow('tasks', HEADER, row)).toBe(code);
  });
});
