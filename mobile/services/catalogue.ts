import { hasActiveProduct } from '../database/products';
import { getSetting } from '../database/settings';
import type { ProductStep } from '../types/records';
import type { SqlExecutor } from '../types/sql';

export type CatalogueProblem = 'notDownloaded' | 'noProducts' | 'noPrices';

/** Returns, for each step, why no product can be added to it, or null when one can. */
export async function getCatalogueProblems(
  sql: SqlExecutor,
): Promise<Record<ProductStep, CatalogueProblem | null>> {
  if (await hasActiveProduct(sql, { requiresPrice: true })) return { stock: null, order: null };
  if (await hasActiveProduct(sql, { requiresPrice: false }))
    return { stock: null, order: 'noPrices' };
  const problem = (await getSetting(sql, 'products_cursor')) ? 'noProducts' : 'notDownloaded';
  return { stock: problem, order: problem };
}
