import { parseCents } from '@shelfroute/core/money';
import {
  type ProductImportRecord,
  productImportRecordSchema,
} from '@shelfroute/core/records/import';

import { InputError } from '../errors';
import { abbreviate } from '../kinds/rowReader';
import { findChild, getChildText, type XmlElement } from './streamElements';
import { findUnitName } from './units';

/** What one or more files say about a product or a variant. */
export interface CatalogueItem {
  code: string;
  lineNumber: number;
  fields: ProductImportRecord;
  /** Apply to a new product only: an offer's copy of a value must not replace its product's. */
  defaults: ProductImportRecord;
  centsByPriceTypeId: Record<string, number>;
}

const EMPTY_REFERENCE = /^[0-]+$/;
const UNIT_CODE = /^\d+$/;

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
  if (text && !UNIT_CODE.test(text)) return text;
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
      throw new InputError('invalid_price', { column: 'ЦенаЗаЕдиницу', value: abbreviate(text) });
    return [[typeId, cents] as const];
  });
  return Object.fromEntries(entries);
}

/** Drops undefined values, and throws if a value is too long to store. */
function validateFields(record: ProductImportRecord): ProductImportRecord {
  const entries = Object.entries(record).filter(([, value]) => value !== undefined);
  const { data, error } = productImportRecordSchema.safeParse(Object.fromEntries(entries));
  if (data) return data;
  const [issue] = error.issues;
  const column = issue?.path[0] as keyof ProductImportRecord;
  const max_length = issue?.code === 'too_big' ? Number(issue.maximum) : 0;
  throw new InputError('too_long', {
    column,
    value: abbreviate(String(record[column])),
    max_length,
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

/** Adds `item` to `itemsByCode`, merging it field by field into an earlier item with its code. */
export function addItem(itemsByCode: Map<string, CatalogueItem>, item: CatalogueItem): void {
  const earlier = itemsByCode.get(item.code);
  itemsByCode.set(item.code, {
    ...item,
    fields: { ...earlier?.fields, ...item.fields },
    defaults: { ...item.defaults, ...earlier?.defaults },
    centsByPriceTypeId: { ...earlier?.centsByPriceTypeId, ...item.centsByPriceTypeId },
  });
}

/** Whether `item` has only its code, as the offers of a stock file do. */
export function isEmptyItem({ fields, defaults, centsByPriceTypeId }: CatalogueItem): boolean {
  return Object.keys({ ...fields, ...defaults, ...centsByPriceTypeId }).length === 1;
}

function resolveUnit(record: ProductImportRecord, namesByCode: Record<string, string>) {
  const { unit, ...otherFields } = record;
  if (!unit || !UNIT_CODE.test(unit)) return record;
  const unitName = findUnitName(unit, namesByCode);
  return unitName ? { ...otherFields, unit: unitName } : otherFields;
}

/** Returns the fields and defaults of `item` with unit names, and the price of `priceTypeId`. */
export function resolveItem(
  item: CatalogueItem,
  priceTypeId: string | undefined,
  unitNamesByCode: Record<string, string>,
): Pick<CatalogueItem, 'fields' | 'defaults'> {
  const fields = resolveUnit(item.fields, unitNamesByCode);
  const price_cents = priceTypeId ? item.centsByPriceTypeId[priceTypeId] : undefined;
  return {
    fields: price_cents === undefined ? fields : { ...fields, price_cents },
    defaults: resolveUnit(item.defaults, unitNamesByCode),
  };
}
