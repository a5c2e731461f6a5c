import { AppError } from '@shelfroute/core/errors';
import { getOrderTotalCents } from '@shelfroute/core/money';
import { MAX_AMOUNT_CENTS, quantitySchema } from '@shelfroute/core/records/fields';
import { MAX_LINE_COUNT, type OrderLine } from '@shelfroute/core/records/order';
import type { StockLine } from '@shelfroute/core/records/stockCount';
import { type Answer, answerSchema, type NotPossibleReason } from '@shelfroute/core/records/visit';

import { updateVisit } from '../../database/visits';
import type { LocalProduct, LocalVisit } from '../../types/records';
import type { UserContext } from '../userContext';
import { requireOpenVisit } from './visitContents';

/** A pure change to a draft, so that it can be applied both on screen and in SQLite. */
export type VisitEdit = (visit: LocalVisit) => LocalVisit;

/** A catalogue product, or a line that the visit already has. */
export type LineProduct = LocalProduct | StockLine | OrderLine;

export function editVisit({ database }: UserContext, visitId: string, edit: VisitEdit) {
  return database.write(['draft'], async (sql) => {
    await updateVisit(sql, edit(await requireOpenVisit(sql, visitId)));
  });
}

export function getProductId(product: LineProduct): string {
  return 'id' in product ? product.id : product.product_id;
}

function getReference(product: LineProduct) {
  const { name, sku } = product;
  return { product_id: getProductId(product), name, sku };
}

function getPriceCents(product: LineProduct): number | null {
  if ('price_cents' in product) return product.price_cents;
  return 'unit_price_cents' in product ? product.unit_price_cents : null;
}

function checkQuantity(quantity: number): number {
  if (quantitySchema.safeParse(quantity).success) return quantity;
  throw new AppError('invalid_quantity', `quantity ${quantity} is not an integer in range`);
}

/** Replaces the line of the same product in place, or appends `line`. */
function putLine<Line extends { product_id: string }>(lines: Line[], line: Line): Line[] {
  if (lines.some(({ product_id }) => product_id === line.product_id))
    return lines.map((other) => (other.product_id === line.product_id ? line : other));
  if (lines.length >= MAX_LINE_COUNT)
    throw new AppError('too_many_lines', `the visit already has ${lines.length} lines`, {
      max_count: MAX_LINE_COUNT,
    });
  return [...lines, line];
}

/** `undefined` clears the answer. */
export function setAnswer(questionId: string, answer: Answer | undefined): VisitEdit {
  return (visit) => {
    if (!answerSchema.optional().safeParse(answer).success)
      throw new AppError('invalid_request', `the answer to ${questionId} is too long`, {
        field: 'answer',
      });
    const answers = { ...visit.answers };
    if (answer === undefined) delete answers[questionId];
    else answers[questionId] = answer;
    return { ...visit, answers };
  };
}

/** Keeps the "Can't do this visit" form, which counts only if the visit is finished that way. */
export function setNotPossibleDraft(draft: {
  reason: NotPossibleReason | null;
  comment: string;
}): VisitEdit {
  return (visit) => ({
    ...visit,
    not_possible_reason: draft.reason,
    not_possible_comment: draft.comment,
  });
}

export function setStockQuantity(product: LineProduct, quantity: number): VisitEdit {
  return (visit) => {
    const line = { ...getReference(product), quantity: checkQuantity(quantity) };
    return { ...visit, stock_lines: putLine(visit.stock_lines, line) };
  };
}

export function removeStockLine(productId: string): VisitEdit {
  return (visit) => ({
    ...visit,
    stock_lines: visit.stock_lines.filter((line) => line.product_id !== productId),
  });
}

/** A new line copies the product's price; an existing line keeps the one that it has. */
export function setOrderQuantity(product: LineProduct, quantity: number): VisitEdit {
  return (visit) => {
    const reference = getReference(product);
    const existingLine = visit.order_lines.find((line) => line.product_id === reference.product_id);
    const priceCents = getPriceCents(existingLine ?? product);
    if (priceCents === null)
      throw new AppError('product_without_price', `product ${reference.product_id} has no price`);
    const line = { ...reference, qty: checkQuantity(quantity), unit_price_cents: priceCents };
    const lines = putLine(visit.order_lines, line);
    if (getOrderTotalCents(lines) > MAX_AMOUNT_CENTS)
      throw new AppError('order_too_large', `the total exceeds ${MAX_AMOUNT_CENTS} cents`);
    return { ...visit, order_lines: lines };
  };
}

/** Adds those of `lines` whose product is not in the order yet. */
export function addOrderLines(lines: readonly OrderLine[]): VisitEdit {
  return (visit) => {
    const orderedIds = new Set(visit.order_lines.map((line) => line.product_id));
    return lines
      .filter((line) => !orderedIds.has(line.product_id))
      .reduce((edited, line) => setOrderQuantity(line, line.qty)(edited), visit);
  };
}

export function removeOrderLine(productId: string): VisitEdit {
  return (visit) => ({
    ...visit,
    order_lines: visit.order_lines.filter((line) => line.product_id !== productId),
  });
}
