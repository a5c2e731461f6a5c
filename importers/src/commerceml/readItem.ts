import { parseCents } from '@shelfroute/core/money';
import {
  type ProductImportRecord,
  productImportRecordSchema,
} from '@shelfroute/core/records/import';

import { InputError, truncateValue } from '../errors';
import { validateRecord } from '../validateRecord';
import type { CatalogueItem } from './catalogueItem';
import { findChild, getChildText, type XmlElement } from './streamElements';
import { isUnitCode } from './units';

const EMPTY_REFERENCE = /^[0-]+$/;

function readCode(element: XmlElement): string {
  const id = getChildText(element, 'Ид');
  if (!id) throw new InputError('xml_missing_id');
  const variantId = getChildText(element, 'ИдХарактеристики');
  const hasSeparateVariant = variantId && !EMPTY_REFERENCE.test(variantId) && !id.includes('#');
  return hasSeparateVariant ? `${id}#${variantId}` : id;
}

function readUnit(element: XmlElement): string | undefined {
  const text = getChildText(element, 'БазоваяЕдиница');
  const attributes = findChild(element, 'БазоваяЕдиница')?.attributes;
  if (text && !isUnitCode(text)) return text;
  return attributes?.НаименованиеПолное?.trim() || text || attributes?.Код?.trim() || undefined;
}

function isDeleted(element: XmlElement): boolean {
  const status = element.attributes.Статус ?? getChildText(element, 'Статус') ?? '';
  return /^Удал[её]н$/.test(status) || getChildText(element, 'ПометкаУдаления') === 'true';
}

function readPrices(element: XmlElement): Record<string, number> {
  const entries = (findChild(element, 'Цены')?.children ?? []).flatMap((price) => {
    const text = getChildText(price, 'ЦенаЗаЕдиницу');
    const typeId = getChildText(price, 'ИдТипаЦены');
    if (!text) return [];
    if (!typeId) throw new InputError('xml_missing_price_type');
    const cents = parseCents(text.replaceAll(' ', ''));
    if (cents === null)
      throw new InputError('invalid_price', {
        column: 'ЦенаЗаЕдиницу',
        value: truncateValue(text),
      });
    return [[typeId, cents] as const];
  });
  return Object.fromEntries(entries);
}

function validateFields(record: ProductImportRecord): ProductImportRecord {
  return validateRecord(productImportRecordSchema, record, (column, { code, parameters }) => {
    const value = truncateValue(String(record[column as keyof ProductImportRecord]));
    return new InputError(code, { ...parameters, column, value });
  });
}

/** Reads a `Товар` or a `Предложение`. */
export function readItem(element: XmlElement): CatalogueItem {
  const code = readCode(element);
  const name = getChildText(element, 'Наименование');
  const identifiers = validateFields({
    external_code: code,
    barcode: getChildText(element, 'Штрихкод') ?? getChildText(element, 'ШтрихКод'),
  });
  const description = validateFields({
    name,
    sku: getChildText(element, 'Артикул'),
    unit: readUnit(element),
    // A price or stock file has no names, and says nothing of whether a product is in use.
    active: name || isDeleted(element) ? !isDeleted(element) : undefined,
  });
  const isAuthoritative = element.name === 'Товар' || code.includes('#');
  return {
    code,
    lineNumber: element.lineNumber,
    fields: isAuthoritative ? { ...identifiers, ...description } : identifiers,
    defaults: isAuthoritative ? {} : description,
    centsByPriceTypeId: readPrices(element),
  };
}
