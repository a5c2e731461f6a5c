import type { Product } from '@shelfroute/core/records/product';

import { buildProduct } from '../testing/builders';
import { DEMO_ORG_ID } from '../testLogins';
import type { Random } from './random';

/** SKU prefix, name, varieties, and the base price in cents of each size. */
type ProductRange = [string, string, string, Record<string, number>];

const PRODUCT_RANGES: ProductRange[] = [
  [
    'JU',
    'juice',
    'Apple,Orange,Peach,Cherry,Tomato,Grape,Pear,Pineapple',
    { '1 L': 4550, '0.2 L': 1490, '2 L': 7990 },
  ],
  [
    'WA',
    'water',
    'Sparkling,Still,Mineral,Lemon,Tonic',
    { '0.5 L': 1890, '1 L': 2490, '1.5 L': 2990 },
  ],
  [
    'LE',
    'lemonade',
    'Classic,Ginger,Raspberry,Elderflower,Lime,Tarragon',
    { '0.33 L': 2190, '1 L': 3990 },
  ],
  [
    'BI',
    'biscuits',
    'Oat,Butter,Chocolate,Almond,Ginger,Coconut,Honey',
    { '300 g': 6200, '150 g': 3490, '600 g': 10_900 },
  ],
  ['CR', 'crackers', 'Rye,Wheat,Cheese,Sesame,Onion,Sea salt', { '200 g': 3890, '100 g': 2290 }],
  [
    'TE',
    'tea',
    'Green,Black,Mint,Jasmine,Camomile,Berry,Earl Grey',
    { '25 bags': 5490, '50 bags': 9490, '100 g': 7290 },
  ],
  [
    'CO',
    'coffee',
    'Ground,Instant,Espresso,Decaf,Whole bean',
    { '100 g': 8990, '250 g': 16_900, '500 g': 29_900 },
  ],
  [
    'JA',
    'jam',
    'Strawberry,Apricot,Plum,Blackcurrant,Raspberry,Fig',
    { '250 g': 5290, '450 g': 8490 },
  ],
  ['MU', 'muesli', 'Fruit,Nut,Honey,Berry,Cocoa,Classic', { '350 g': 6990, '750 g': 12_900 }],
  [
    'CH',
    'chocolate',
    'Milk,Dark,White,Hazelnut,Caramel,Orange,Mint',
    { '45 g': 1990, '90 g': 3690, '200 g': 7490 },
  ],
  [
    'PA',
    'pasta',
    'Penne,Fusilli,Farfalle,Wholegrain,Egg,Spinach',
    { '400 g': 3290, '900 g': 6190 },
  ],
  [
    'CS',
    'crisps',
    'Salted,Paprika,Cheese,Dill,Chilli,Vinegar',
    { '40 g': 1690, '90 g': 3190, '150 g': 4590 },
  ],
];

const FIRST_BARCODE_PREFIX = 460_123_456_789;
const APPLE_JUICE = buildProduct({
  id: 'demo-product-0',
  org_id: DEMO_ORG_ID,
  external_code: 'P-1000',
});

function buildEan13(prefix: number): string {
  const digits = [...String(prefix)].map(Number);
  const sum = digits.reduce((total, digit, index) => total + digit * (index % 2 ? 3 : 1), 0);
  return `${prefix}${(10 - (sum % 10)) % 10}`;
}

/** The first product is "Apple juice 1 L", barcode 4601234567890, at 45.50. */
export function buildProducts(random: Random): Product[] {
  const variants = PRODUCT_RANGES.flatMap(([skuPrefix, name, varieties, pricesBySize]) =>
    varieties.split(',').flatMap((variety) =>
      Object.entries(pricesBySize).map(([size, basePriceCents]) => ({
        skuPrefix,
        name: `${variety} ${name} ${size}`,
        priceCents: basePriceCents + random.nextInteger(0, 4) * 100,
      })),
    ),
  );
  const products = variants.map(({ skuPrefix, name, priceCents }, index) =>
    buildProduct({
      id: `demo-product-${index}`,
      org_id: DEMO_ORG_ID,
      external_code: `P-${1000 + index}`,
      sku: `${skuPrefix}-${100 + index}`,
      barcode: buildEan13(FIRST_BARCODE_PREFIX + index),
      name,
      price_cents: priceCents,
    }),
  );
  return [APPLE_JUICE, ...products.slice(1)];
}

/** Products that no seeded visit uses: a shared barcode, no price, inactive and a Cyrillic name. */
export function buildSpecialProducts(): Product[] {
  const sharedBarcode = buildEan13(460_765_432_100);
  const fieldSets: Partial<Product>[] = [
    { name: 'Cola 0.33 L', barcode: sharedBarcode, price_cents: 2290 },
    { name: 'Cola 0.33 L, promo pack', barcode: sharedBarcode, price_cents: 1890 },
    { name: 'Mango juice 1 L', price_cents: null },
    { name: 'Winter spice biscuits 300 g', active: false },
    { name: 'Квас хлебный 1,5 л', price_cents: 5900 },
  ];
  return fieldSets.map((fields, index) =>
    buildProduct({
      id: `demo-product-special-${index}`,
      org_id: DEMO_ORG_ID,
      external_code: `P-${2000 + index}`,
      sku: `SP-${100 + index}`,
      barcode: buildEan13(460_765_432_100 + index),
      ...fields,
    }),
  );
}
