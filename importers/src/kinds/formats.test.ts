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

  test.each(['Цена (закупочная);Розничная цена', 'Price (cost);Retail price'])(
    'takes the selling price of %s',
    async (headers) => {
      expect((await readRow('products', `name;${headers}`, 'Tea;4;5')).price_cents).toBe(500);
    },
  );

  test('reports a row with only a name among rows with codes as a group heading', async () => {
    const file = encodeUtf8('Код;Наименование;Цена', ';СОКИ;', 'P-1;Яблочный;119', 'P-2;Томатный;');

    const { errors } = await readImportFile(file, { kind: 'products', timeZone: 'UTC' });

    expect(errors).toEqual([
      { rowNumber: 2, code: 'group_heading', parameters: { value: 'СОКИ' } },
    ]);
  });

  test('accepts a row with only a name when the other rows have no codes', async () => {
    const file = encodeUtf8('code;name;price', ';Tea;', ';Coffee;5', ';Cocoa;4');

    const { records } = await readImportFile(file, { kind: 'products', timeZone: 'UTC' });

    expect(records).toHaveLength(3);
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

  test.each(['56.838, 60.5975', '56.838,60.5975', '56,838 60,5975', '56.838° 60.5975°'])(
    'reads the position %s from one column',
    async (text) => {
      expect(await readRow('outlets', 'Название;Координаты', `Берёзка;${text}`)).toEqual({
        name: 'Берёзка',
        lat: 56.838,
        lon: 60.5975,
      });
    },
  );

  test('does not read one coordinate with a decimal comma as a pair', async () => {
    expect(await readRow('outlets', 'Название;Координаты', 'Берёзка;56,83')).toBe(
      'invalid_coordinates',
    );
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
  const DATE_HEADER = 'E-mail;Код точки;Шаги;Дата;С;До';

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

  test.each([
    ['25.03.2027;9:00;12:00', '2027-03-25T09:00Z', '2027-03-25T12:00Z'],
    ['25.03.2027;;', '2027-03-25T00:00Z', '2027-03-25T23:59Z'],
    ['25.03.2027 10:00;;', '2027-03-25T10:00Z', '2027-03-25T23:59Z'],
    ['any text;26.03.2027 9:00;', '2027-03-26T09:00Z', '2027-03-26T23:59Z'],
  ])('reads the date, start and end %s', async (cells, dueFrom, dueTo) => {
    expect(await readRow('tasks', DATE_HEADER, `a@example.com;O-1;заказ;${cells}`)).toMatchObject({
      due_from: Date.parse(dueFrom),
      due_to: Date.parse(dueTo),
    });
  });

  test.each(['09:00-12:00;', ';09:00-12:00'])('reports the range of times in %s', async (cells) => {
    const row = `a@example.com;O-1;заказ;25.03.2027;${cells}`;

    expect(await readRow('tasks', DATE_HEADER, row)).toBe('time_range');
  });

  test.each(['Дата начала;Время начала', 'Дата;Время', 'Start date;Time'])(
    'joins the columns %s into the start',
    async (headers) => {
      const row = 'a@example.com;O-1;заказ;25.03.2027;9:00';

      const task = await readRow('tasks', `E-mail;Код точки;Шаги;${headers}`, row);

      expect(task.due_from).toBe(Date.parse('2027-03-25T09:00Z'));
    },
  );

  test('does not ignore an end time that stands beside an end date', async () => {
    const header = 'E-mail;Код точки;Шаги;Дата;Дата окончания;Время окончания';
    const row = 'a@example.com;O-1;заказ;25.03.2027;25.03.2027;12:00';

    expect(await readRow('tasks', header, row)).toBe('ambiguous_columns');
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
    ['missing_value', 'a@example.com;O-1;;order;2027-03-25 23:59;'],
    ['end_before_start', 'a@example.com;O-1;;order;2027-03-25;2027-03-24'],
  ])('reports %s', async (code, row) => {
    expect(await readRow('tasks', HEADER, row)).toBe(code);
  });
});
