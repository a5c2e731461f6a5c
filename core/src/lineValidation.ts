import type { z } from 'zod';

import { getOrderTotalCents } from './money';
import { MAX_AMOUNT_CENTS } from './records/fields';
import { orderLineSchema } from './records/order';
import { stockLineSchema } from './records/stockCount';

/** Security rules cannot inspect the lines, so they arrive unvalidated. */
interface UnvalidatedLines {
  lines: readonly unknown[];
}

function keepValidLines<Line>(schema: z.ZodType<Line>, received: UnvalidatedLines) {
  const lines = received.lines.flatMap((line) => schema.safeParse(line).data ?? []);
  return { lines, hasMismatch: lines.length !== received.lines.length };
}

/** Returns the valid lines with their total, and whether these differ from what the phone sent. */
export function validateOrder(order: UnvalidatedLines & { total_cents: number }) {
  const { lines, hasMismatch } = keepValidLines(orderLineSchema, order);
  const totalCents = getOrderTotalCents(lines);
  const isTotalWrong = totalCents !== order.total_cents || totalCents > MAX_AMOUNT_CENTS;
  return { lines, totalCents, hasMismatch: hasMismatch || isTotalWrong };
}

export function validateStockCount(stockCount: UnvalidatedLines) {
  return keepValidLines(stockLineSchema, stockCount);
}
