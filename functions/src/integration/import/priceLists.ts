import { type IntegrationSettings, selectPriceType } from '@shelfroute/core/records/integration';
import type { CatalogueItem } from '@shelfroute/importers/commerceml/catalogueItem';

import { deriveId } from '../../shared/deriveId';
import { getObjectStorage } from '../../shared/objectStorage';
import { recordRun } from '../recordRun';
import { changeIntegrationSettings } from '../settings';
import { importRecords } from './importRecords';

// 1C sends only changes, so the prices of every type are kept for the admin's later choice.

function getPriceListPath(orgId: string, priceTypeId: string): string {
  return `exchange/${orgId}/prices/${deriveId(priceTypeId)}.json`;
}

/** Returns prices in hundredths by product code. */
async function fetchPriceList(orgId: string, priceTypeId: string): Promise<Map<string, number>> {
  const response = await getObjectStorage().getObject(getPriceListPath(orgId, priceTypeId));
  return new Map(response ? ((await response.json()) as [string, number][]) : []);
}

export async function storePrices(orgId: string, items: CatalogueItem[]): Promise<void> {
  const priceTypeIds = new Set(items.flatMap((item) => Object.keys(item.centsByPriceTypeId)));
  for (const priceTypeId of priceTypeIds) {
    const priceList = await fetchPriceList(orgId, priceTypeId);
    for (const { code, centsByPriceTypeId } of items) {
      const cents = centsByPriceTypeId[priceTypeId];
      if (cents !== undefined) priceList.set(code, cents);
    }
    const path = getPriceListPath(orgId, priceTypeId);
    await getObjectStorage().putObject(path, JSON.stringify([...priceList]), 'application/json');
  }
}

/** A product that only other types price gets no price, so that it keeps no earlier type's. */
async function listPriceRecords({ org_id, price_types }: IntegrationSettings, priceTypeId: string) {
  const centsByCode = new Map<string, number | null>(await fetchPriceList(org_id, priceTypeId));
  for (const { id } of price_types.filter((type) => type.id !== priceTypeId)) {
    for (const code of (await fetchPriceList(org_id, id)).keys())
      if (!centsByCode.has(code)) centsByCode.set(code, null);
  }
  return [...centsByCode].map(([external_code, price_cents]) => ({
    rowNumber: null,
    record: { external_code, price_cents },
  }));
}

/** Gives the catalogue the stored prices of the selected type, unless it already has them. */
export async function applyPriceType(settings: IntegrationSettings): Promise<void> {
  const { org_id, applied_price_type_id } = settings;
  const priceType = selectPriceType(settings);
  if (!priceType || priceType.id === applied_price_type_id) return;
  await recordRun({ org_id, direction: 'import', subject: 'products' }, async () => {
    const records = await listPriceRecords(settings, priceType.id);
    const result = await importRecords(org_id, 'products', records);
    await changeIntegrationSettings(org_id, () => ({ applied_price_type_id: priceType.id }));
    return result;
  });
}
