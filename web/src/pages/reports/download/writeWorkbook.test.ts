import readXlsxFile from 'read-excel-file/universal';
import { expect, test } from 'vitest';

import { writeWorkbook } from './writeWorkbook';

async function writeAndReadCell(type, value) {
  const layout = { name: 'Orders', columns: [{ header: 'Value', type }] };
  const file = await writeWorkbook([{ layout, rows: [[value]] }], 'Europe/Berlin');
  const [{ data }] = await readXlsxFile(file);
  return data[1][0];
}

test('writes cents as a number in currency units', async () => {
  expect(await writeAndReadCell('money', 18_250)).toBe(182.5);
});

test.each([
  ['2027-01-10T23:30Z', '2027-01-11T00:30Z'],
  ['2027-07-10T10:00Z', '2027-07-10T12:00Z'],
])("writes %s as a date in the organisation's time zone", async (instant, expected) => {
  expect(await writeAndReadCell('instant', Date.parse(instant))).toEqual(new Date(expected));
});

test.each(['=1+1', '+7 900', '@SUM(A1)', '00123', '<b>Tom & Co</b>'])(
  'keeps %s as text',
  async (text) => {
    expect(await writeAndReadCell('text', text)).toBe(text);
  },
);
