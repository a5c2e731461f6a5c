import { buildProduct } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import {
  findOtherProductsWithBarcode,
  indexBarcodes,
  listProductsWithSharedBarcode,
} from './sharedBarcodes';

test('treats barcodes that differ in leading zeros as shared', () => {
  const products = [
    buildProduct({ id: 'a', barcode: '0884912129741' }),
    buildProduct({ id: 'b', barcode: '884912129741' }),
  ];

  expect(listProductsWithSharedBarcode(indexBarcodes(products))).toEqual(products);
});

test('does not treat a missing barcode as shared', () => {
  const products = [buildProduct({ id: 'a', barcode: '' }), buildProduct({ id: 'b', barcode: '' })];

  expect(listProductsWithSharedBarcode(indexBarcodes(products))).toEqual([]);
});

test('does not count the barcode of a deactivated product', () => {
  const products = [buildProduct({ id: 'a' }), buildProduct({ id: 'b', active: false })];

  expect(listProductsWithSharedBarcode(indexBarcodes(products))).toEqual([]);
});

test('omits a product from the others that share its barcode', () => {
  const [first, second] = [buildProduct({ id: 'a' }), buildProduct({ id: 'b' })];

  expect(findOtherProductsWithBarcode(indexBarcodes([first, second]), first)).toEqual([second]);
});
