import {
  type AnswerError,
  getAnswerErrors,
  getSubmittedAnswers,
  getVisibleQuestions,
} from './questionnaire';
import type { DeviceMediaItem } from './records/media';
import type { OrderLine } from './records/order';
import type { StockLine } from './records/stockCount';
import { TASK_STEPS, type TaskStep } from './records/task';
import type { Template } from './records/template';
import type { DeviceVisit, NotPossibleReason } from './records/visit';

export interface VisitDraft {
  visit: Pick<DeviceVisit, 'id' | 'steps' | 'answers'> & {
    stock_lines: StockLine[];
    order_lines: OrderLine[];
  };
  template: Pick<Template, 'questions'> | null;
  media: Pick<DeviceMediaItem, 'kind' | 'question_id' | 'visit_id'>[];
}

interface VisitProgress {
  /** The required steps, in display order. */
  steps: { step: TaskStep; isDone: boolean }[];
  doneCount: number;
  /** By question id. */
  answerErrors: Record<string, AnswerError>;
  canFinish: boolean;
}

export interface NotPossibleReport {
  reason: NotPossibleReason;
  comment: string;
}

type NotPossibleError = 'photo_required' | 'comment_required';

function isStepPhoto(item: VisitDraft['media'][number]): boolean {
  return item.kind === 'photo' && item.question_id === null;
}

export function getVisitProgress({ visit, template, media }: VisitDraft): VisitProgress {
  const questions = template?.questions ?? [];
  const answerErrors = getAnswerErrors(questions, visit.answers);
  const hasAnswer =
    Object.keys(getSubmittedAnswers(questions, visit.answers)).length > 0 ||
    getVisibleQuestions(questions, visit.answers).length === 0;
  const isDoneByStep: Record<TaskStep, boolean> = {
    questionnaire: hasAnswer && Object.keys(answerErrors).length === 0,
    media: media.some(isStepPhoto),
    stock: visit.stock_lines.length > 0,
    order: visit.order_lines.length > 0,
  };
  const steps = TASK_STEPS.filter((step) => visit.steps.includes(step)).map((step) => ({
    step,
    isDone: isDoneByStep[step],
  }));
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return { steps, doneCount, answerErrors, canFinish: doneCount === steps.length };
}

/** A photo reused from a returned visit is no evidence, so one must come from this visit. */
export function getNotPossibleErrors(
  { visit, media }: VisitDraft,
  { reason, comment }: NotPossibleReport,
): NotPossibleError[] {
  const errors: NotPossibleError[] = [];
  if (!media.some((item) => isStepPhoto(item) && item.visit_id === visit.id))
    errors.push('photo_required');
  if (reason === 'other' && comment.trim() === '') errors.push('comment_required');
  return errors;
}
