import type { ProductImportRecord } from '@shelfroute/core/records/import';
import { type PriceType, selectPriceType } from '@shelfroute/core/records/integration';

import type { ReadError } from '../errors';
import { addItem, type CatalogueItem, resolveItem } from './catalogueItem';
import { type CommerceMlFile, mergePriceTypes } from './readCommerceMl';

function choosePriceType(priceTypes: PriceType[], name: string | undefined) {
  if (name === undefined) return selectPriceType({ price_types: priceTypes, price_type_id: null });
  return priceTypes.find((type) => type.name === name || type.id === name);
}

/** Returns the products that `files` give when imported in order, and an error if prices are held. */
export function combineFiles(files: CommerceMlFile[], priceTypeName?: string) {
  const itemsByCode = new Map<string, CatalogueItem>();
  for (const item of files.flatMap(({ items }) => items)) addItem(itemsByCode, item);
  const unitNamesByCode = Object.fromEntries(
    files.flatMap((file) => Object.entries(file.unitNamesByCode)),
  );
  const priceTypes = files.reduce(mergePriceTypes, []);
  const priceType = choosePriceType(priceTypes, priceTypeName);

  const records = [...itemsByCode.values()].map((item): ProductImportRecord => {
    const { fields, defaults } = resolveItem(item, priceType?.id, unitNamesByCode);
    return { ...defaults, ...fields };
  });
  const priceError: ReadError = {
    rowNumber: null,
    code: 'price_type_required',
    parameters: { names: priceTypes.map(({ name }) => name).join(', ') },
  };
  return { records, errors: priceTypes.length > 0 && !priceType ? [priceError] : [] };
}
