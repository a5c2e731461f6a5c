import { getOrderTotalCents } from '@shelfroute/core/money';
import { type AnswerError, countAnswers } from '@shelfroute/core/questionnaire';
import { countOutOfStock } from '@shelfroute/core/records/stockCount';
import type { TaskStep } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useMediaSummary } from '../../hooks/useMediaSummary';
import { useCatalogueProblems } from '../../hooks/useProducts';
import type { ProductStep, VisitContents } from '../../types/records';

/** Returns, for each step, what it holds so far and what Finish would still require of it. */
export function useStepSummaries(
  { visit, template, media }: VisitContents,
  answerErrors: Record<string, AnswerError>,
): Record<TaskStep, { content: string; requirement: string }> {
  const { t } = useTranslation('visit');
  const { formatMoney } = useFormatters();
  const catalogueProblems = useCatalogueProblems();
  const mediaSummary = useMediaSummary(media.filter((item) => item.question_id === null));

  function getQuestionnaireRequirement() {
    const errors = Object.values(answerErrors);
    const missingCount = errors.filter((error) => error === 'required').length;
    if (missingCount > 0) return t('steps.requiredLeft', { count: missingCount });
    if (errors.length > 0) return t('steps.invalidAnswers', { count: errors.length });
    return t('steps.answerRequired');
  }

  function getStockContent() {
    if (visit.stock_lines.length === 0) return t('steps.noStock');
    return t('stock.summary', {
      countedCount: visit.stock_lines.length,
      outOfStockCount: countOutOfStock(visit.stock_lines),
    });
  }

  function getOrderContent() {
    const lines = visit.order_lines;
    if (lines.length === 0) return t('steps.noOrder');
    return `${t('order.lineCount', { count: lines.length })} · ${formatMoney(getOrderTotalCents(lines))}`;
  }

  function describeCatalogueProblem(step: ProductStep) {
    const problem = catalogueProblems[step];
    if (!problem || visit[`${step}_lines`].length > 0) return null;
    const text = t(`catalogue.${problem}.title`);
    return { content: text, requirement: text };
  }

  return {
    questionnaire: {
      content: t('steps.answered', countAnswers(template?.questions ?? [], visit.answers)),
      requirement: getQuestionnaireRequirement(),
    },
    media: { content: mediaSummary || t('steps.noMedia'), requirement: t('steps.photoRequired') },
    stock: describeCatalogueProblem('stock') ?? {
      content: getStockContent(),
      requirement: t('steps.stockRequired'),
    },
    order: describeCatalogueProblem('order') ?? {
      content: getOrderContent(),
      requirement: t('steps.orderRequired'),
    },
  };
}
