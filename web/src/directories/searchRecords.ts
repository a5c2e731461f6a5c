import { getBarcodeKey } from '@shelfroute/core/barcode';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Product } from '@shelfroute/core/records/product';
import type { User } from '@shelfroute/core/records/user';
import { getSearchTerms, matchesSearchTerms, toSearchText } from '@shelfroute/core/search';

/** Returns a predicate factory that computes the search text of each record object only once. */
function createMatcherFactory<Record extends object>(
  getFields: (record: Record) => (string | null)[],
) {
  const searchTexts = new WeakMap<Record, string>();

  return (query: string) => {
    const terms = getSearchTerms(query);
    return (record: Record): boolean => {
      if (terms.length === 0) return true;
      if (!searchTexts.has(record)) searchTexts.set(record, toSearchText(...getFields(record)));
      return matchesSearchTerms(searchTexts.get(record) ?? '', terms);
    };
  };
}

function listOutletFields({ name, address, external_code, legal_name, tax_number }: Outlet) {
  return [name, address, external_code, legal_name, tax_number];
}

const createOutletMatcher = createMatcherFactory(listOutletFields);
const createOutletOptionMatcher = createMatcherFactory<Outlet>((outlet) => [
  ...listOutletFields(outlet),
  outlet.region,
]);
const createProductMatcher = createMatcherFactory<Product>((product) => [
  product.name,
  product.sku,
  product.barcode,
  product.external_code,
]);
const createUserMatcher = createMatcherFactory<User>((user) => [user.full_name, user.email]);

export function searchOutlets(outlets: readonly Outlet[], query: string): Outlet[] {
  return outlets.filter(createOutletMatcher(query));
}

/** Also matches the region, because an outlet picker has no region filter. */
export function searchOutletOptions(outlets: readonly Outlet[], query: string): Outlet[] {
  return outlets.filter(createOutletOptionMatcher(query));
}

/** Also matches a barcode that differs from `query` only in leading zeros. */
export function searchProducts(products: readonly Product[], query: string): Product[] {
  const matchesText = createProductMatcher(query);
  const barcodeKey = getBarcodeKey(query);
  return products.filter((product) => matchesText(product) || product.barcode === barcodeKey);
}

export function searchUsers(users: readonly User[], query: string): User[] {
  return users.filter(createUserMatcher(query));
}
