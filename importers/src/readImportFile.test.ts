import { encodeUtf8, encodeWindows1251 } from '@shelfroute/dev/testing/importFiles';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { formatReadError } from './errors';
import { MAX_FILE_SIZE_BYTES, MAX_UNZIPPED_SIZE_BYTES } from './limits';
import { readImportFile } from './readImportFile';

const MILK = { external_code: 'P-1', name: 'Молоко', price_cents: 4550 };

async function readFile(bytes, options = {}) {
  const file = await readImportFile(bytes, { kind: 'products', timeZone: 'UTC', ...options });
  return { ...file, values: file.records.map(({ record }) => record) };
}

describe('CSV', () => {
  test.each([
    ['UTF-8 with commas', encodeUtf8('code,name,price', 'P-1,Молоко,45.50')],
    ['a byte order mark', encodeUtf8('\uFEFFcode,name,price', 'P-1,Молоко,45.50')],
    ['Windows-1251', encodeWindows1251('Код;Наименование;Цена, руб.', 'P-1;Молоко;45,50')],
    ['UTF-16 with tabs', Buffer.from('\uFEFFcode\tname\tprice\nP-1\tМолоко\t45.5', 'utf16le')],
    ['title rows', encodeUtf8('Price list, January', '', 'code;name;price', 'P-1;Молоко;45,5')],
    ['empty rows', encodeUtf8('code;name;price', ';;', 'P-1;Молоко;45,5', '', '')],
    ['a repeated header', encodeUtf8('code,name,price', 'P-1,Молоко,45.5', 'code,name,price')],
  ])('reads %s', async (_, bytes) => {
    expect(await readFile(bytes)).toMatchObject({ values: [MILK], errors: [] });
  });

  test.each(['Сок "Добрый" 1 л', '"Добрый" сок', 'Pizza 12"'])(
    'keeps the bare quotes of %s',
    async (name) => {
      const { values } = await readFile(encodeUtf8('name;price', `${name};10`, 'Tea;5'));

      expect(values.map((product) => product.name)).toEqual([name, 'Tea']);
    },
  );

  test('keeps the commas of a one-column file', async () => {
    const { values } = await readFile(encodeUtf8('Address', '8 Mill Lane, Leeds'), {
      kind: 'outlets',
    });

    expect(values).toEqual([{ address: '8 Mill Lane, Leeds' }]);
  });

  test('reports a row that an unquoted delimiter shifted', async () => {
    const { errors } = await readFile(encodeUtf8('name,price', 'Tea,45,50'));

    expect(errors).toMatchObject([{ rowNumber: 2, code: 'too_many_cells' }]);
  });

  test.each([
    ['unclosed_quote', encodeUtf8('name;price', '"Tea;5', 'Coffee;6')],
    ['unclosed_quote', encodeUtf8('name;price', '"Tea;5', 'Coffee "Gold";6')],
    ['unsupported_encoding', Buffer.from('name\nCafé crème', 'latin1')],
    ['unsupported_encoding', encodeUtf8('name', 'Молоко', 'Кефир').subarray(0, -1)],
    ['unsupported_format', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0, 0])],
    ['unsupported_format', encodeUtf8('PK\x03\x04truncated')],
    ['no_rows', encodeUtf8('')],
    ['no_rows', encodeUtf8('name,price')],
    ['file_too_large', new Uint8Array(MAX_FILE_SIZE_BYTES + 1)],
  ])('reads no record from a file with the fault %s', async (code, bytes) => {
    expect(await readFile(bytes)).toMatchObject({
      values: [],
      errors: [{ rowNumber: null, code }],
    });
  });
});

describe('XLSX', () => {
  test('reads numeric cells without ambiguity or lost digits', async () => {
    const bytes = await writeXlsxFile([
      ['name', 'barcode', 'price'],
      ['Tea', 4601234567890, 1.234],
    ]).toBuffer();

    expect((await readFile(bytes)).values).toEqual([
      { name: 'Tea', barcode: '4601234567890', price_cents: 123 },
    ]);
  });

  test('reads a date cell as a wall-clock time in the given zone', async () => {
    const date = { value: new Date('2027-03-25T09:00Z'), format: 'dd.mm.yyyy hh:mm' };
    const bytes = await writeXlsxFile([
      ['worker_email', 'outlet_code', 'steps', 'due_from'],
      ['anna@example.com', 'O-1', 'order', date],
    ]).toBuffer();

    const { values } = await readFile(bytes, { kind: 'tasks', timeZone: 'Europe/Moscow' });

    expect(values[0].due_from).toBe(Date.parse('2027-03-25T06:00Z'));
  });

  test('reports an error cell', async () => {
    const path = 'xl/worksheets/sheet1.xml';
    const entries = unzipSync(
      await writeXlsxFile([
        ['name', 'price'],
        ['Tea', 5],
      ]).toBuffer(),
    );
    const errorCell = '<c r="B2" t="e"><f>NA()</f><v>#N/A</v></c>';
    const sheet = strFromU8(entries[path]).replace(/<c r="B2".*?<\/c>/, errorCell);

    const { errors } = await readFile(zipSync({ ...entries, [path]: strToU8(sheet) }));

    expect(errors).toMatchObject([{ rowNumber: 2, code: 'formula_error' }]);
  });

  test('refuses a small file that declares more than the unzipped size limit', async () => {
    const bytes = Buffer.from(zipSync({ 'sheet.xml': strToU8('<worksheet/>') }, { level: 0 }));
    const unzippedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(MAX_UNZIPPED_SIZE_BYTES + 1, unzippedSizeOffset);

    expect((await readFile(bytes)).errors).toMatchObject([{ code: 'workbook_too_large' }]);
  });

  test('numbers rows as the spreadsheet does', async () => {
    const bytes = await writeXlsxFile([
      [null],
      ['Prices'],
      ['name', 'price'],
      [null],
      ['Tea', 'free'],
    ]).toBuffer();

    expect((await readFile(bytes)).errors).toMatchObject([{ rowNumber: 5 }]);
  });

  test('reads the sheet that has the table', async () => {
    const bytes = await writeXlsxFile([
      { sheet: 'Cover', data: [['Price list'], ['January']] },
      {
        sheet: 'Data',
        data: [
          ['code', 'name', 'price'],
          ['P-1', 'Молоко', 45.5],
        ],
      },
    ]).toBuffer();

    expect(await readFile(bytes)).toMatchObject({ values: [MILK], errors: [] });
  });

  test('reports a second sheet of records', async () => {
    const data = [
      ['name', 'price'],
      ['Tea', 5],
    ];
    const bytes = await writeXlsxFile([
      { sheet: 'A', data },
      { sheet: 'B', data },
    ]).toBuffer();

    expect((await readFile(bytes)).errors).toMatchObject([{ code: 'sheet_skipped' }]);
  });
});

describe('columns', () => {
  const unrecognised = encodeUtf8('Ref;Label;Amount', 'P-1;Молоко;45,50');

  test('exposes unrecognised columns with an example', async () => {
    const { columns, errors } = await readFile(unrecognised);

    expect(columns[1]).toEqual({ header: 'Label', example: 'Молоко', field: null });
    expect(errors).toMatchObject([{ code: 'missing_column' }]);
  });

  test('applies a mapping made by hand', async () => {
    const { values } = await readFile(unrecognised, {
      mapping: ['external_code', 'name', 'price'],
    });

    expect(values).toEqual([MILK]);
  });

  test('does not choose between two price columns', async () => {
    const file = await readFile(encodeUtf8('name,Price (wholesale),Price (retail)', 'Tea,4,5'));

    expect(file).toMatchObject({ values: [], errors: [{ code: 'ambiguous_columns' }] });
  });
});

describe('row errors', () => {
  const bytes = encodeUtf8('Name;Barcode', '', 'Tea;4,60123E+12', 'Coffee;4601234567890');

  test('keeps the valid rows', async () => {
    expect((await readFile(bytes)).records).toMatchObject([{ rowNumber: 4 }]);
  });

  test.each([
    ['en', /^Row 3: .*“Barcode” to 4,60123E\+12.*Format the column as text/],
    ['ru', /^Строка 3: .*«Barcode» до 4,60123E\+12.*текстовый формат/],
  ])('names the row, the value and the fix in %s', async (locale, pattern) => {
    const { errors } = await readFile(bytes);

    expect(formatReadError(errors[0], locale)).toMatch(pattern);
  });

  test('reports a code that an earlier row has', async () => {
    const { errors } = await readFile(encodeUtf8('code,name', 'P-1,Tea', 'P-1,Coffee'));

    expect(errors).toMatchObject([
      { rowNumber: 3, code: 'duplicate_row', parameters: { first_row: 2 } },
    ]);
  });

  test.each([
    'Итого:;5',
    'Итого;1 005,00 руб.',
    'Total;$5.00',
    'Итого по разделу;5',
    'Всего наименований 1, на сумму 5 руб.;',
  ])('does not make a product of the totals row %s', async (row) => {
    const { values, errors } = await readFile(encodeUtf8('name;price', 'Tea;5', row));

    expect(values).toHaveLength(1);
    expect(errors).toMatchObject([{ rowNumber: 3, code: 'total_row' }]);
  });

  test.each(['Total;8 Mill Lane', 'Всего понемногу;'])('reads the outlet %s', async (row) => {
    const { values } = await readFile(encodeUtf8('name;address', row), { kind: 'outlets' });

    expect(values).toHaveLength(1);
  });

  test('does not make a product of a row that numbers the columns', async () => {
    const { errors } = await readFile(encodeUtf8('code;name;price', '1;2;3', 'P-1;Tea;5'));

    expect(errors).toMatchObject([{ rowNumber: 2, code: 'column_numbers_row' }]);
  });
});
