import {
  getProductImportKey,
  type ProductImportRecord,
  productImportRecordSchema,
} from '@shelfroute/core/records/import';

import { findDecimalSeparator, parsePriceCents } from '../cells/numbers';
import { parseBarcode, parseBoolean, parseCode, parseLine } from '../cells/text';
import { InputError, truncateValue } from '../errors';
import type { Cell } from '../table/types';
import type { RecordFormat } from './types';

const headersByField = {
  external_code: {
    headers: [
      'code',
      'product code',
      'external id',
      'код',
      'код товара',
      'внешний код',
      'код 1с',
      'код номенклатуры',
    ],
    fallbackHeaders: ['id', 'product id', 'item id', 'item code', 'guid', 'ид', 'идентификатор'],
  },
  name: {
    headers: [
      'product name',
      'item name',
      'наименование',
      'название',
      'наименование товара',
      'название товара',
    ],
    fallbackHeaders: [
      'product',
      'item',
      'title',
      'товар',
      'номенклатура',
      'продукт',
      'полное наименование',
    ],
  },
  sku: {
    headers: ['article', 'article number', 'артикул', 'артикул товара', 'арт'],
    fallbackHeaders: ['item number', 'item no', 'part number', 'vendor code', 'variant sku'],
  },
  barcode: {
    headers: ['штрихкод', 'штрихкод товара', 'шк', 'баркод'],
    fallbackHeaders: ['ean', 'ean13', 'upc', 'gtin', 'ean/upc', 'ean code', 'variant barcode'],
  },
  price: {
    headers: ['unit price', 'цена', 'цена за единицу', 'цена за ед', 'цена за шт'],
    fallbackHeaders: [
      'retail price',
      'sale price',
      'selling price',
      'list price',
      'wholesale price',
      'variant price',
      'розничная цена',
      'цена розничная',
      'оптовая цена',
      'цена оптовая',
      'цена продажи',
      'цена с ндс',
      'стоимость',
    ],
    excludedPattern: /cost|purchase|закуп|себест/i,
  },
  unit: {
    headers: [
      'uom',
      'unit of measure',
      'единица',
      'единица измерения',
      'ед',
      'ед изм',
      'ед измерения',
    ],
  },
  active: { headers: ['is active', 'активен', 'активный', 'активность'] },
};

export type ProductField = keyof typeof headersByField;

function isMostlyFilled(cells: Cell[]): boolean {
  return cells.filter((cell) => cell !== '').length > cells.length / 2;
}

function hasOnlyName(record: ProductImportRecord): boolean {
  return Object.keys(record).every((field) => field === 'name');
}

export const productFormat: RecordFormat<ProductField, ProductImportRecord> = {
  headersByField,
  // A file of codes and prices updates existing products.
  requiredFieldGroups: [['name', 'external_code', 'sku']],
  getKey: getProductImportKey,
  createRowParser: ({ getColumnCells }) => {
    const decimalSeparator = findDecimalSeparator(getColumnCells('price'));
    const hasIdentifiers =
      isMostlyFilled(getColumnCells('external_code')) || isMostlyFilled(getColumnCells('sku'));
    return (row) => {
      const requiredField = (['name', 'external_code'] as const).find((field) =>
        row.hasColumn(field),
      );
      row.readRequired(requiredField ?? 'sku', parseLine);
      const record = row.validate(productImportRecordSchema, {
        external_code: row.read('external_code', parseCode),
        name: row.read('name', parseLine),
        sku: row.read('sku', parseCode),
        barcode: row.read('barcode', parseBarcode),
        price_cents: row.read('price', (cell) => parsePriceCents(cell, decimalSeparator)),
        unit: row.read('unit', parseLine),
        active: row.read('active', parseBoolean),
      });
      if (hasIdentifiers && hasOnlyName(record))
        throw new InputError('group_heading', { value: truncateValue(record.name ?? '') });
      return record;
    };
  },
};
