import { selectPriceType } from '@shelfroute/core/records/integration';
import { resolveItem } from '@shelfroute/importers/commerceml/catalogueItem';
import {
  type CommerceMlFile,
  mergePriceTypes,
} from '@shelfroute/importers/commerceml/readCommerceMl';

import { changeIntegrationSettings } from '../settings';
import { importRecords } from './importRecords';
import { storePrices } from './priceLists';

/** Keeps the price types and units of `file` for later files, and returns the settings. */
function storeClassifier(orgId: string, file: CommerceMlFile) {
  return changeIntegrationSettings(orgId, (stored) => {
    const price_types = mergePriceTypes(stored.price_types, file);
    // The first type has no earlier prices to apply: all of them arrive from now on.
    const firstType =
      stored.price_types.length === 0 && selectPriceType({ ...stored, price_types });
    return {
      price_types,
      unit_names_by_code: { ...stored.unit_names_by_code, ...file.unitNamesByCode },
      applied_price_type_id: firstType ? firstType.id : stored.applied_price_type_id,
    };
  });
}

export async function importCommerceMl(orgId: string, file: CommerceMlFile) {
  const settings = await storeClassifier(orgId, file);
  await storePrices(orgId, file.items);
  const priceTypeId = selectPriceType(settings)?.id;
  const items = file.items.map((item) => ({
    code: item.code,
    rowNumber: item.lineNumber,
    ...resolveItem(item, priceTypeId, settings.unit_names_by_code),
  }));
  return importRecords(
    orgId,
    'products',
    items.map(({ rowNumber, fields }) => ({ rowNumber, record: fields })),
    new Map(items.map(({ code, defaults }) => [code, defaults])),
  );
}
