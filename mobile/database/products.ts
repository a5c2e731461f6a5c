import { getBarcodeKey } from '@shelfroute/core/barcode';
import { getSearchTerms, toSearchText } from '@shelfroute/core/search';

import type { LocalProduct } from '../types/records';
import type { SqlExecutor, SqlValue } from '../types/sql';
import { getSearchConditions, JSON_LIST, upsertRows } from './rows';

export const MAX_PRODUCT_RESULT_COUNT = 50;

async function selectActiveProducts(sql: SqlExecutor, clauses: string, parameters: SqlValue[]) {
  const rows = await sql.getAll<Omit<LocalProduct, 'active'>>(
    `SELECT id, sku, barcode, name, price_cents, unit FROM products WHERE active ${clauses}`,
    parameters,
  );
  return rows.map((row): LocalProduct => ({ ...row, active: true }));
}

export function saveProducts(sql: SqlExecutor, products: readonly LocalProduct[]): Promise<void> {
  const rows = products.map(({ id, sku, barcode, name, price_cents, unit, active }) => ({
    id,
    sku,
    barcode,
    name,
    price_cents,
    unit,
    active,
    barcode_key: getBarcodeKey(barcode),
    search_text: toSearchText(name, sku, barcode),
  }));
  return upsertRows(sql, 'products', rows);
}

export async function findProductsByBarcode(sql: SqlExecutor, barcode: string) {
  const barcodeKey = getBarcodeKey(barcode);
  if (barcodeKey === '') return [];
  return selectActiveProducts(sql, 'AND barcode_key = ? ORDER BY name', [barcodeKey]);
}

/** Returns exact barcode matches, then the first products by name that contain every word. */
export async function searchProducts(sql: SqlExecutor, text: string): Promise<LocalProduct[]> {
  const terms = getSearchTerms(text);
  const barcodeMatches = await findProductsByBarcode(sql, text);
  const textMatches = await selectActiveProducts(
    sql,
    `${getSearchConditions(terms)} ORDER BY search_text LIMIT ${MAX_PRODUCT_RESULT_COUNT}`,
    terms,
  );
  const barcodeMatchIds = new Set(barcodeMatches.map((product) => product.id));
  return [...barcodeMatches, ...textMatches.filter((product) => !barcodeMatchIds.has(product.id))];
}

/** Returns the active products among `ids`, in the order of `ids`. */
export async function getProducts(sql: SqlExecutor, ids: readonly string[]) {
  const products = await selectActiveProducts(sql, `AND id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
  const productsById = new Map(products.map((product) => [product.id, product]));
  return ids.flatMap((id) => productsById.get(id) ?? []);
}

export async function hasActiveProduct(sql: SqlExecutor, options: { requiresPrice: boolean }) {
  const condition = options.requiresPrice ? 'AND price_cents IS NOT NULL' : '';
  return (await selectActiveProducts(sql, `${condition} LIMIT 1`, [])).length > 0;
}
