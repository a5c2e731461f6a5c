import { expect, test } from 'vitest';

import type { Question } from './records/template';
import { getNotPossibleErrors, getVisitProgress, type VisitDraft } from './visitProgress';

const PHOTO = { kind: 'photo', question_id: null, visit_id: 'visit-1' } as const;
const OPTIONAL_QUESTION: Question = { id: 'note', type: 'text', label: 'Note', required: false };

function buildDraft(visit: Partial<VisitDraft['visit']>, media: VisitDraft['media'] = []) {
  return {
    visit: { id: 'visit-1', steps: [], answers: {}, stock_lines: [], order_lines: [], ...visit },
    template: { questions: [OPTIONAL_QUESTION] },
    media,
  };
}

test('lists the required steps in display order with their state', () => {
  expect(getVisitProgress(buildDraft({ steps: ['order', 'media'] }, [PHOTO]))).toMatchObject({
    steps: [
      { step: 'media', isDone: true },
      { step: 'order', isDone: false },
    ],
    doneCount: 1,
    canFinish: false,
  });
});

test.each([
  ['a video', { ...PHOTO, kind: 'video' as const }],
  ['a photo answer', { ...PHOTO, question_id: 'display' }],
])('%s does not complete the media step', (_, item) => {
  expect(getVisitProgress(buildDraft({ steps: ['media'] }, [item])).canFinish).toBe(false);
});

test.each([
  [{}, false],
  [{ note: 'Tidy' }, true],
])('a questionnaire of optional questions needs one answer: %o', (answers, canFinish) => {
  const draft = buildDraft({ steps: ['questionnaire'], answers });

  expect(getVisitProgress(draft).canFinish).toBe(canFinish);
});

test('a photo reused from an earlier visit does not show that this one is not possible', () => {
  const draft = buildDraft({}, [{ ...PHOTO, visit_id: 'earlier' }]);

  expect(getNotPossibleErrors(draft, { reason: 'closed', comment: '' })).toEqual([
    'photo_required',
  ]);
});

test('the reason "other" needs a comment', () => {
  const errors = getNotPossibleErrors(buildDraft({}, [PHOTO]), { reason: 'other', comment: ' ' });

  expect(errors).toEqual(['comment_required']);
});
