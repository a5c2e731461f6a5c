import { MAX_AMOUNT_CENTS } from './records/fields';
import type { OrderLine } from './records/order';

type PricedLine = Pick<OrderLine, 'qty' | 'unit_price_cents'>;

/**
 * Converts decimal text with a point or a comma to hundredths, rounding half up without floating
 * point error. Returns null for other text and for an amount above `MAX_AMOUNT_CENTS`.
 */
export function parseCents(text: string): number | null {
  const match = /^(\d+)(?:[.,](\d*))?$/.exec(text.trim());
  if (!match) return null;
  const thousandths = Number(match[1] + (match[2] ?? '').padEnd(3, '0').slice(0, 3));
  const cents = Math.floor((thousandths + 5) / 10);
  return cents <= MAX_AMOUNT_CENTS ? cents : null;
}

/** Returns locale-independent decimal text such as `182.00`, for files and input fields. */
export function toDecimalText(cents: number): string {
  return (cents / 100).toFixed(2);
}

export function getLineTotalCents(line: PricedLine): number {
  return line.qty * line.unit_price_cents;
}

export function getOrderTotalCents(lines: readonly PricedLine[]): number {
  return lines.reduce((totalCents, line) => totalCents + getLineTotalCents(line), 0);
}
