import { buildQuestion } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import {
  changeQuestionType,
  duplicateQuestion,
  moveQuestion,
  removeQuestion,
  renameOption,
  trimQuestions,
} from './questionEdits';

const CHOICE = buildQuestion({ id: 'choice', type: 'single_choice', options: ['Top', 'Bottom'] });
const DEPENDENT = buildQuestion({
  id: 'dependent',
  condition: { question_id: 'choice', value: 'Top' },
});

test('keeps options when a single choice becomes a multi choice', () => {
  expect(changeQuestionType(CHOICE, 'multi_choice').options).toEqual(['Top', 'Bottom']);
});

test('drops options when a choice becomes text', () => {
  expect(changeQuestionType(CHOICE, 'text').options).toBeUndefined();
});

test('drops the bounds when a number becomes text', () => {
  const question = buildQuestion({ type: 'number', min: 1, max: 5 });

  expect(changeQuestionType(question, 'text')).toEqual(buildQuestion({ type: 'text' }));
});

test('inserts a copy with its own id after the original', () => {
  expect(duplicateQuestion([CHOICE, DEPENDENT], 0)).toEqual([
    CHOICE,
    { ...CHOICE, id: expect.not.stringMatching('choice') },
    DEPENDENT,
  ]);
});

test('moves a question to the given index', () => {
  expect(moveQuestion([CHOICE, DEPENDENT], 0, 1)).toEqual([DEPENDENT, CHOICE]);
});

test('clears conditions on a removed question', () => {
  expect(removeQuestion([CHOICE, DEPENDENT], 'choice')).toEqual([
    buildQuestion({ id: 'dependent' }),
  ]);
});

test('updates a condition when its option is renamed', () => {
  const [, dependent] = renameOption([CHOICE, DEPENDENT], CHOICE, 0, 'Eye level');

  expect(dependent.condition.value).toBe('Eye level');
});

test('leaves a condition alone when an option of the same text is renamed', () => {
  const choice = { ...CHOICE, options: ['Top', 'Top'] };

  const [, dependent] = renameOption([choice, DEPENDENT], choice, 1, 'Top left');

  expect(dependent.condition.value).toBe('Top');
});

test('trims a condition together with its option', () => {
  const questions = renameOption([CHOICE, DEPENDENT], CHOICE, 0, ' Top ');

  expect(trimQuestions(questions)).toEqual([CHOICE, DEPENDENT]);
});
