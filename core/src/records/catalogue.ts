import type { Product } from './product';

/** A position in a query ordered by the `updated_at` server timestamp and then by document id. */
export interface ChangeCursor {
  seconds: number;
  nanoseconds: number;
  /** Empty to include every document written at this timestamp. */
  id: string;
}

/** Publishes one generation of catalogue pages. It is written after all of them. */
export interface CatalogueManifest {
  id: string;
  org_id: string;
  generation: string;
  page_count: number;
  product_count: number;
  /** Server time taken before the scan. A reader continues on `products` from here. */
  snapshot_at: ChangeCursor;
}

export interface CataloguePage {
  id: string;
  org_id: string;
  /** The output of `packProducts`. One string decodes far faster than an array of maps. */
  products_json: string;
}

type PackedProduct = [
  id: string,
  externalCode: string,
  sku: string,
  barcode: string,
  name: string,
  priceCents: number | null,
  unit: string,
  active: boolean,
];

export function getCatalogueManifestId(orgId: string): string {
  return `${orgId}_manifest`;
}

export function getCataloguePageId(orgId: string, generation: string, pageIndex: number): string {
  return `${orgId}_${generation}_${pageIndex}`;
}

export function packProducts(products: readonly Product[]): string {
  const rows = products.map((product): PackedProduct => [
    product.id,
    product.external_code,
    product.sku,
    product.barcode,
    product.name,
    product.price_cents,
    product.unit,
    product.active,
  ]);
  return JSON.stringify(rows);
}

export function unpackProducts({ org_id, products_json }: CataloguePage): Product[] {
  const rows = JSON.parse(products_json) as PackedProduct[];
  return rows.map(([id, external_code, sku, barcode, name, price_cents, unit, active]) => ({
    id,
    org_id,
    external_code,
    sku,
    barcode,
    name,
    price_cents,
    unit,
    active,
  }));
}
