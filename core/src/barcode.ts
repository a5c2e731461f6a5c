/**
 * Returns the key under which two spellings of one barcode are equal. Numeric codes lose leading
 * zeros, which iOS and spreadsheets strip. The check digit is deliberately not validated.
 */
export function getBarcodeKey(barcode: string): string {
  const trimmed = barcode.trim();
  return /^\d+$/.test(trimmed) ? trimmed.replace(/^0+(?=\d)/, '') : trimmed.toUpperCase();
}
