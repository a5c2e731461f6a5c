import {
  getOutletImportKey,
  type OutletImportRecord,
  outletImportRecordSchema,
} from '@shelfroute/core/records/import';
import type { OutletType } from '@shelfroute/core/records/outlet';

import { parseCoordinates, parseDegrees } from '../cells/numbers';
import { createLookup, parseCode, parseLine } from '../cells/text';
import { InputError } from '../errors';
import type { RowReader } from './rowReader';
import type { RecordFormat } from './types';

const headersByField = {
  external_code: {
    headers: [
      'code',
      'outlet code',
      'store code',
      'shop code',
      'external id',
      'код',
      'внешний код',
      'код точки',
      'код тт',
      'код торговой точки',
      'код магазина',
      'код 1с',
    ],
    fallbackHeaders: [
      'id',
      'outlet id',
      'store id',
      'store number',
      'store no',
      'customer code',
      'ид',
      'код клиента',
      'номер магазина',
    ],
  },
  name: {
    headers: [
      'outlet name',
      'store name',
      'shop name',
      'название',
      'наименование',
      'название точки',
      'название тт',
      'наименование тт',
      'название магазина',
      'название торговой точки',
      'наименование торговой точки',
    ],
    fallbackHeaders: [
      'outlet',
      'store',
      'shop',
      'customer',
      'customer name',
      'title',
      'торговая точка',
      'точка',
      'тт',
      'магазин',
      'клиент',
    ],
  },
  address: {
    headers: [
      'full address',
      'адрес',
      'адрес точки',
      'адрес тт',
      'адрес магазина',
      'фактический адрес',
      'адрес торговой точки',
    ],
    fallbackHeaders: [
      'street address',
      'address 1',
      'address line 1',
      'street',
      'delivery address',
      'адрес доставки',
      'улица',
    ],
  },
  type: {
    headers: ['outlet type', 'store type', 'тип', 'тип точки', 'тип тт', 'тип торговой точки'],
    fallbackHeaders: ['format', 'формат'],
  },
  lat: { headers: ['latitude', 'широта'] },
  lon: { headers: ['longitude', 'lng', 'long', 'долгота'] },
  coordinates: { headers: ['gps', 'координаты', 'геокоординаты'] },
  region: { headers: ['регион'], fallbackHeaders: ['territory', 'территория'] },
  contact_name: { headers: ['contact', 'contact person', 'контакт', 'контактное лицо'] },
  notes: {
    headers: ['note', 'comment', 'comments', 'заметки', 'примечание', 'примечания', 'комментарий'],
  },
  legal_name: {
    headers: ['юридическое название', 'юридическое наименование', 'юридическое лицо', 'юрлицо'],
  },
  tax_number: { headers: ['tax id', 'inn', 'tin', 'инн'] },
  tax_registration_code: { headers: ['kpp', 'кпп'] },
};

export type OutletField = keyof typeof headersByField;

const findOutletType = createLookup<OutletType>({
  shop: [
    'store',
    'grocery',
    'convenience',
    'convenience store',
    'minimarket',
    'магазин',
    'минимаркет',
    'магазин у дома',
  ],
  kiosk: ['stall', 'киоск', 'ларек', 'павильон'],
  supermarket: ['hypermarket', 'супермаркет', 'гипермаркет', 'универсам'],
  pharmacy: ['chemist', 'drugstore', 'аптека'],
  other: [],
});

function readPosition(row: RowReader<OutletField>) {
  const lat = row.read('lat', (cell) => parseDegrees(cell, 90));
  const lon = row.read('lon', (cell) => parseDegrees(cell, 180));
  if ((lat === undefined) !== (lon === undefined))
    throw new InputError('incomplete_position', { value: lat ?? lon ?? '' });
  const position = lat === undefined ? row.read('coordinates', parseCoordinates) : { lat, lon };
  // Accounting systems export an unknown position as zeros.
  return position?.lat === 0 && position.lon === 0 ? undefined : position;
}

function parseRow(row: RowReader<OutletField>): OutletImportRecord {
  const name = row.read('name', parseLine);
  const address = row.read('address', parseLine);
  if (!name && !address) throw new InputError('missing_name_or_address');
  return row.validate(outletImportRecordSchema, {
    external_code: row.read('external_code', parseCode),
    name,
    address,
    type: row.read('type', (cell) => findOutletType(cell) ?? 'other'),
    ...readPosition(row),
    region: row.read('region', parseLine),
    contact_name: row.read('contact_name', parseLine),
    notes: row.read('notes', String),
    legal_name: row.read('legal_name', parseLine),
    tax_number: row.read('tax_number', parseCode),
    tax_registration_code: row.read('tax_registration_code', parseCode),
  });
}

export const outletFormat: RecordFormat<OutletField, OutletImportRecord> = {
  headersByField,
  requiredFieldGroups: [['name', 'address']],
  getKey: getOutletImportKey,
  createRowParser: () => parseRow,
};
