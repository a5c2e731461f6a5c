import { MINUTE_MS } from '@shelfroute/core/days';
import { getOrderTotalCents } from '@shelfroute/core/money';
import { countOutOfStock } from '@shelfroute/core/records/stockCount';
import type { Task } from '@shelfroute/core/records/task';
import type { Visit } from '@shelfroute/core/records/visit';
import {
  approveTask,
  returnTask,
  submitTask,
  type VisitFigures,
} from '@shelfroute/core/taskTransitions';

import { buildOrder, buildStockCount } from '../testing/builders';
import { buildEmptyVisit } from './emptyVisit';
import { AUDIO, buildMediaFile, FACADE_PHOTOS, SHELF_PHOTOS, VIDEO } from './media';
import { getCyclicItem, type Random } from './random';
import { findLatestTemplate } from './templates';
import type { SeedContext, TaskRecords, VisitOptions } from './types';
import { buildAnswers, buildOrderLine, buildStockLine, listAssortment } from './visitContent';

function listMediaFileNames(random: Random, visit: Visit, options: VisitOptions): string[] {
  if (visit.outcome === 'not_possible') return [getCyclicItem(FACADE_PHOTOS, 1)];
  if (!visit.steps.includes('media')) return [];
  const firstIndex = random.nextInteger(0, SHELF_PHOTOS.length);
  const photos = Array.from({ length: random.nextInteger(1, 3) }, (_, index) =>
    getCyclicItem(SHELF_PHOTOS, firstIndex + index),
  );
  return options.hasRecordings ? [...photos, VIDEO, AUDIO] : photos;
}

function buildAnswersAndMedia(random: Random, visit: Visit, options: VisitOptions) {
  const { id, org_id, owner_id, outlet_id, task_id, region } = visit;
  const buildFile = (fileName: string, mediaId: string, question_id: string | null) =>
    buildMediaFile(fileName, {
      id: mediaId,
      visit_id: id,
      org_id,
      owner_id,
      outlet_id,
      task_id,
      region,
      question_id,
      captured_at: visit.started_at + MINUTE_MS,
      lat: visit.end_lat,
      lon: visit.end_lon,
    });
  const mediaFiles = listMediaFileNames(random, visit, options).map((fileName, index) =>
    buildFile(fileName, `${id}-media-${index}`, null),
  );

  const template = findLatestTemplate(visit.template_id);
  const questions = template && visit.outcome === 'completed' ? template.questions : [];
  const answerPhotoId = `${id}-media-answer`;
  const answers = buildAnswers(random, questions, answerPhotoId);
  const photoQuestion = questions.find(
    (question) => question.type === 'photo' && question.id in answers,
  );
  if (photoQuestion)
    mediaFiles.push(buildFile(random.pickItem(SHELF_PHOTOS), answerPhotoId, photoQuestion.id));
  return { answers, mediaFiles };
}

function buildAttachments({ random, products }: SeedContext, visit: Visit, options: VisitOptions) {
  if (visit.outcome === 'not_possible' || !visit.steps.includes('order')) return {};
  const { id, org_id, owner_id, outlet_id, region } = visit;
  const fields = { id, org_id, owner_id, outlet_id, region };
  const orderLineCount = options.orderLineCount ?? random.nextInteger(2, 7);
  const orderLines = listAssortment(products, outlet_id, orderLineCount).map((product) =>
    buildOrderLine(random, product),
  );
  const stockLines = listAssortment(products, outlet_id, Math.max(orderLineCount, 8)).map(
    (product) => buildStockLine(random, product),
  );
  return {
    stockCount: buildStockCount({ ...fields, lines: stockLines }),
    order: buildOrder({
      ...fields,
      lines: orderLines,
      total_cents: getOrderTotalCents(orderLines),
      is_approved: visit.review_status === 'approved',
    }),
  };
}

/** Returns `task` as the receipt and the review of `visit` leave it. */
function applyVisit(task: Task, visit: Visit, figures: VisitFigures): Task {
  if (visit.review_flags.includes('task_changed')) return { ...task, status: 'cancelled' };
  if (visit.review_status === 'approved') return approveTask(task, visit, figures);
  const submittedTask = submitTask(task, visit, figures);
  return visit.review_status === 'returned'
    ? returnTask(submittedTask, visit, visit.review_comment ?? '')
    : submittedTask;
}

/** Returns the records that the server holds after `task` is done as `options` describes. */
export function finishTask(context: SeedContext, task: Task, options: VisitOptions): TaskRecords {
  const emptyVisit = buildEmptyVisit(context, task, options);
  const { answers, mediaFiles } = buildAnswersAndMedia(context.random, emptyVisit, options);
  const { order, stockCount } = buildAttachments(context, emptyVisit, options);
  const pendingMediaIds = options.flag === 'media_pending' ? [`${emptyVisit.id}-media-unsent`] : [];
  const visit: Visit = {
    ...emptyVisit,
    answers,
    media_ids: [...mediaFiles.map(({ item }) => item.id), ...pendingMediaIds],
    received_media_count: mediaFiles.length,
  };
  const figures = {
    order_total_cents: order?.total_cents ?? 0,
    out_of_stock_count: countOutOfStock(stockCount?.lines ?? []),
  };
  return { task: applyVisit(task, visit, figures), visit, order, stockCount, mediaFiles };
}
