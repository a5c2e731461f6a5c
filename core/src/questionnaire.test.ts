import { buildQuestion } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import {
  getAnswerError,
  getAnswerErrors,
  getSubmittedAnswers,
  getVisibleQuestions,
} from './questionnaire';

const display = buildQuestion({ id: 'display' });
const faults = buildQuestion({
  id: 'faults',
  type: 'multi_choice',
  options: ['Torn', 'Empty'],
  condition: { question_id: 'display', value: true },
});
const details = buildQuestion({
  id: 'details',
  type: 'text',
  condition: { question_id: 'faults', value: 'Torn' },
});
const facings = buildQuestion({ id: 'facings', type: 'number', min: 1, max: 50 });
const questions = [display, faults, details];

test('shows a question when the earlier choices include its value', () => {
  expect(getVisibleQuestions(questions, { display: true, faults: ['Empty', 'Torn'] })).toEqual(
    questions,
  );
});

test('hides a question that depends on a hidden one', () => {
  expect(getVisibleQuestions(questions, { display: false, faults: ['Torn'] })).toEqual([display]);
});

test('does not require a hidden question', () => {
  expect(getAnswerErrors(questions, { display: false })).toEqual({});
});

test('does not submit the answer to a hidden question', () => {
  expect(getSubmittedAnswers(questions, { display: false, faults: ['Torn'] })).toEqual({
    display: false,
  });
});

test.each(['2,5', '2.5', ' 2.50 ', 2.5])('submits the number answer %j as 2.5', (answer) => {
  expect(getSubmittedAnswers([facings], { facings: answer })).toEqual({ facings: 2.5 });
});

test.each([
  [' ', 'required'],
  ['many', 'not_a_number'],
  ['0', 'below_min'],
  ['51', 'above_max'],
  ['50', null],
])('reports the number answer %j as %s', (answer, expectedError) => {
  expect(getAnswerError(facings, answer)).toBe(expectedError);
});
