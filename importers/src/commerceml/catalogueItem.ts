import type { ProductImportRecord } from '@shelfroute/core/records/import';

import { findUnitName, isUnitCode } from './units';

/** What one or more files say about a product or a variant. */
export interface CatalogueItem {
  code: string;
  lineNumber: number;
  fields: ProductImportRecord;
  /** Apply to a new product only: an offer's copy of a value must not replace its product's. */
  defaults: ProductImportRecord;
  centsByPriceTypeId: Record<string, number>;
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
  if (!unit || !isUnitCode(unit)) return record;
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
