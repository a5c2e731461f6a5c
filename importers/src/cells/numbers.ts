import { parseCents } from '@shelfroute/core/money';

import { InputError } from '../errors';
import type { Cell } from '../table/types';

type DecimalSeparator = '.' | ',';

const CURRENCY = /^(?:[$€£₽₸]|usd|eur|gbp|rub)\s*|\s*(?:[$€£₽₸]|usd|eur|gbp|rub|руб\.?|р\.?)$/gi;
const AMOUNT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?$/,
};
// Both fractions are required, or `55,7558` would be read as a pair.
const COORDINATE_PAIR = /^([+−-]?\d+[.,]\d+)°?[\s,;]+([+−-]?\d+[.,]\d+)°?$/;

/** Returns the amount as plain decimal text, or null if it is invalid with this separator. */
function normaliseAmount(text: string, separator: DecimalSeparator): string | null {
  const match = AMOUNT_PATTERNS[separator].exec(text.replace(CURRENCY, '').replace(/^\+/, ''));
  if (!match?.[0]) return null;
  return `0${match[1]?.replace(/\D/g, '')}.${match[2] ?? ''}`;
}

export function isAmount(text: string): boolean {
  return (normaliseAmount(text, '.') ?? normaliseAmount(text, ',')) !== null;
}

/** Returns the separator that all unambiguous amounts of a column use, or null. */
export function findDecimalSeparator(cells: Cell[]): DecimalSeparator | null {
  const texts = cells.filter((cell) => typeof cell === 'string');
  const hasAmountOnlyWith = (separator: DecimalSeparator, other: DecimalSeparator) =>
    texts.some((text) => normaliseAmount(text, separator) && !normaliseAmount(text, other));
  const hasPoint = hasAmountOnlyWith('.', ',');
  if (hasPoint === hasAmountOnlyWith(',', '.')) return null;
  return hasPoint ? '.' : ',';
}

function toDecimalText(text: string, columnSeparator: DecimalSeparator | null): string | null {
  const withPoint = normaliseAmount(text, '.');
  const withComma = normaliseAmount(text, ',');
  if (!withPoint || !withComma || withPoint === withComma) return withPoint ?? withComma;
  if (!columnSeparator) throw new InputError('ambiguous_number');
  return columnSeparator === '.' ? withPoint : withComma;
}

/** `columnSeparator` decides whether `1,234` has a fraction; without it, that is an error. */
export function parsePriceCents(cell: Cell, columnSeparator: DecimalSeparator | null): number {
  const text = typeof cell === 'number' ? String(cell) : toDecimalText(cell, columnSeparator);
  const cents = text === null ? null : parseCents(text);
  if (cents === null) throw new InputError('invalid_price');
  return cents;
}

export function parseDegrees(cell: Cell, maxDegrees: number): number {
  const text = String(cell).replace(',', '.').replace('−', '-').replace(/\s*°$/, '');
  if (!/^[+-]?\d*\.?\d+$/.test(text) || Math.abs(Number(text)) > maxDegrees)
    throw new InputError('invalid_degrees', { max_degrees: maxDegrees });
  return Number(text);
}

/** Parses a latitude and a longitude in one cell, as a map copies them: `55.7558, 37.6173`. */
export function parseCoordinates(cell: Cell): { lat: number; lon: number } {
  const [, lat, lon] = COORDINATE_PAIR.exec(String(cell)) ?? [];
  if (!lat || !lon) throw new InputError('invalid_coordinates');
  return { lat: parseDegrees(lat, 90), lon: parseDegrees(lon, 180) };
}
