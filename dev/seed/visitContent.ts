import { getSubmittedAnswers } from '@shelfroute/core/questionnaire';
import type { OrderLine } from '@shelfroute/core/records/order';
import type { Product } from '@shelfroute/core/records/product';
import type { StockLine } from '@shelfroute/core/records/stockCount';
import type { Question } from '@shelfroute/core/records/template';
import type { Answer, Answers } from '@shelfroute/core/records/visit';

import { CORNER_MARKET } from './outlets';
import { getCyclicItem, type Random } from './random';

/** The distance between an outlet's products in the catalogue, which mixes the ranges. */
const ASSORTMENT_STRIDE = 9;
const COMMENTS = [
  'The store asks for a second display near the till.',
  'Two damaged packs were taken off the shelf.',
  'The next delivery should come before 10:00.',
];

function buildAnswer(random: Random, question: Question, photoId: string): Answer {
  const { type, options = [], min = 0, max = 20 } = question;
  switch (type) {
    case 'yes_no':
      return random.nextBoolean(85);
    case 'number':
      return random.nextInteger(min + 3, Math.floor(max / 2));
    case 'single_choice':
      return random.pickItem(options);
    case 'multi_choice':
      return options.filter(() => random.nextBoolean(25));
    case 'text':
      return random.nextBoolean(20) ? random.pickItem(COMMENTS) : '';
    case 'photo':
      return [photoId];
  }
}

/** A visible photo question is answered with `photoId`. */
export function buildAnswers(random: Random, questions: Question[], photoId: string): Answers {
  const entries = questions.map(
    (question) => [question.id, buildAnswer(random, question, photoId)] as const,
  );
  return getSubmittedAnswers(questions, Object.fromEntries(entries));
}

/** Returns the products that an outlet carries, which are the same at every visit. */
export function listAssortment(
  products: readonly Product[],
  outletId: string,
  productCount: number,
): Product[] {
  const firstIndex = outletId === CORNER_MARKET.id ? 0 : Number(outletId.replace(/\D/g, ''));
  return Array.from({ length: productCount }, (_, index) =>
    getCyclicItem(products, firstIndex + index * ASSORTMENT_STRIDE),
  );
}

export function buildStockLine(random: Random, { id, name, sku }: Product): StockLine {
  const quantity = random.nextBoolean(4) ? 0 : random.nextInteger(1, 24);
  return { product_id: id, name, sku, quantity };
}

export function buildOrderLine(random: Random, { id, name, sku, price_cents }: Product): OrderLine {
  const qty = random.pickItem([2, 4, 4, 6, 6, 12]);
  return { product_id: id, name, sku, qty, unit_price_cents: price_cents ?? 0 };
}
