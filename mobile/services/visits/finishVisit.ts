import { AppError } from '@shelfroute/core/errors';
import { getSubmittedAnswers } from '@shelfroute/core/questionnaire';
import { textSchema } from '@shelfroute/core/records/fields';
import {
  getNotPossibleErrors,
  getVisitProgress,
  type NotPossibleReport,
} from '@shelfroute/core/visitProgress';

import { queueMediaItems } from '../../database/syncItems';
import { updateVisit } from '../../database/visits';
import type { LocalVisit, VisitContents } from '../../types/records';
import type { SqlExecutor } from '../../types/sql';
import { deleteLocalFiles } from '../mediaFiles';
import { acquirePosition } from '../position';
import type { UserContext } from '../userContext';
import { loadContents, queueVisit, requireVisit } from './visitContents';
import { deleteCapturedItems } from './visitMedia';

/** Validates a draft and returns the visit to submit. Throws `visit_incomplete`. */
type Submit = (draft: VisitContents) => LocalVisit;

function submitCompleted(draft: VisitContents): LocalVisit {
  const { visit, template, media } = draft;
  if (!getVisitProgress(draft).canFinish)
    throw new AppError('visit_incomplete', `visit ${visit.id} has an incomplete step`);
  const answers = getSubmittedAnswers(template?.questions ?? [], visit.answers);
  return {
    ...visit,
    not_possible_reason: null,
    not_possible_comment: '',
    answers,
    media_ids: media
      .filter(({ question_id }) => question_id === null || question_id in answers)
      .map((item) => item.id),
    order_lines: visit.order_lines.filter((line) => line.qty > 0),
  };
}

function submitNotPossible(draft: VisitContents, report: NotPossibleReport): LocalVisit {
  const { visit, media } = draft;
  const errors = getNotPossibleErrors(draft, report);
  if (errors.length > 0)
    throw new AppError('visit_incomplete', `visit ${visit.id}: ${errors.join()}`);
  if (!textSchema.safeParse(report.comment).success)
    throw new AppError('invalid_request', 'comment is too long', { field: 'comment' });
  return {
    ...visit,
    outcome: 'not_possible',
    not_possible_reason: report.reason,
    not_possible_comment: report.comment.trim(),
    answers: {},
    media_ids: media
      .filter((item) => item.question_id === null && item.visit_id === visit.id)
      .map((item) => item.id),
    stock_lines: [],
    order_lines: [],
  };
}

/** Returns null for a visit that is already finished, so that a second tap changes nothing. */
async function loadDraft(sql: SqlExecutor, visitId: string): Promise<VisitContents | null> {
  const visit = await requireVisit(sql, visitId);
  return visit.finished_at === null ? loadContents(sql, visit) : null;
}

/** Stops waiting when the app leaves the screen: suspended, it would keep the visit open and unsent. */
function acquireEndPosition({ deviceEvents, location }: UserContext) {
  const controller = new AbortController();
  const unsubscribe = deviceEvents.onBackground(() => controller.abort());
  return acquirePosition(location, controller.signal).finally(unsubscribe);
}

async function closeVisit(context: UserContext, visitId: string, submit: Submit): Promise<void> {
  const { database } = context;
  const initialDraft = await database.read((sql) => loadDraft(sql, visitId));
  if (!initialDraft) return;
  // Validate before the fix, which can take 30 s, and again after it.
  submit(initialDraft);
  const finishedAt = Date.now();
  const { fix, flags } = await acquireEndPosition(context);

  const droppedItems = await database.write(['visits', 'queue'], async (sql) => {
    const draft = await loadDraft(sql, visitId);
    if (!draft) return [];
    const visit: LocalVisit = {
      ...submit(draft),
      revision: draft.visit.revision + 1,
      finished_at: finishedAt,
      end_lat: fix?.lat ?? null,
      end_lon: fix?.lon ?? null,
      device_flags: [...new Set([...draft.visit.device_flags, ...flags])],
    };
    const submittedIds = new Set(visit.media_ids);
    const newItems = draft.media.filter(
      (item) => submittedIds.has(item.id) && item.visit_id === visitId,
    );
    const unusedItems = draft.media.filter((item) => !submittedIds.has(item.id));
    await updateVisit(sql, visit);
    await queueVisit(sql, visit);
    await queueMediaItems(sql, newItems);
    return deleteCapturedItems(sql, visitId, unusedItems);
  });
  await deleteLocalFiles(context, droppedItems);
}

/** Closes the visit and queues it with its files, in one transaction. It never uses the network. */
export function finishVisit(context: UserContext, visitId: string): Promise<void> {
  return closeVisit(context, visitId, submitCompleted);
}

/** Finishes with a reason and a photo in place of the required steps, whose entries are dropped. */
export function finishAsNotPossible(
  context: UserContext,
  visitId: string,
  report: NotPossibleReport,
): Promise<void> {
  return closeVisit(context, visitId, (draft) => submitNotPossible(draft, report));
}
