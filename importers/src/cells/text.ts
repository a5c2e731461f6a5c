import { InputError } from '../errors';
import { SIGNIFICANT_DIGIT_COUNT } from '../limits';
import { toLookupKey } from '../table/header';
import type { Cell } from '../table/types';

/** What Excel makes of a long number, such as `4.60123E+12`. The other digits are lost. */
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;

export function parseLine(cell: Cell): string {
  return String(cell).replace(/\s+/g, ' ');
}

/** Parses an identifier, removing the `="…"` or apostrophe that keeps it text in a spreadsheet. */
export function parseCode(cell: Cell): string {
  const code = parseLine(cell).replace(/^="(.*)"$|^'(.*)$/, '$1$2');
  const isRounded = typeof cell === 'number' && cell >= 10 ** SIGNIFICANT_DIGIT_COUNT;
  if (isRounded || SCIENTIFIC_NOTATION.test(code)) throw new InputError('digits_lost');
  return code;
}

export function parseBarcode(cell: Cell): string {
  const barcode = parseCode(cell).replace(/^(\d+)[.,]0{1,2}$/, '$1');
  if (/\d{8}[\s,;/|]+\d{8}/.test(barcode)) throw new InputError('several_barcodes');
  const hasGroupedDigits = /^[\d ]+$|^\d{1,3}(?:[,.'’]\d{3}){2,}$/.test(barcode);
  return hasGroupedDigits ? barcode.replace(/\D/g, '') : barcode;
}

/** Returns a function that finds the value which a cell spells, ignoring case and punctuation. */
export function createLookup<Value extends string>(
  spellingsByValue: Record<Value, string[]>,
): (cell: Cell) => Value | undefined {
  const valuesByKey = new Map(
    (Object.keys(spellingsByValue) as Value[]).flatMap((value) =>
      [value, ...spellingsByValue[value]].map((spelling) => [toLookupKey(spelling), value]),
    ),
  );
  return (cell) => valuesByKey.get(toLookupKey(cell));
}

const findBoolean = createLookup({
  true: ['yes', 'y', '1', 'active', 'да', 'истина', 'активен', 'активный'],
  false: ['no', 'n', '0', 'inactive', 'нет', 'ложь', 'неактивен', 'неактивный'],
});

export function parseBoolean(cell: Cell): boolean {
  const value = findBoolean(cell);
  if (!value) throw new InputError('invalid_boolean');
  return value === 'true';
}
