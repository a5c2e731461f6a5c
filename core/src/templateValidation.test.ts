import { buildQuestion } from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { getTemplateErrors } from './templateValidation';

const CHOICE = buildQuestion({ id: 'shelf', type: 'single_choice', options: ['Top', 'Bottom'] });

function getErrors(...questions) {
  return getTemplateErrors({ title: 'Shelf audit', questions });
}

test('accepts a bounded number that depends on an earlier choice', () => {
  const condition = { question_id: 'shelf', value: 'Top' };

  expect(getErrors(CHOICE, buildQuestion({ type: 'number', min: 0, max: 0, condition }))).toEqual(
    [],
  );
});

test('requires a title', () => {
  expect(getTemplateErrors({ title: ' ', questions: [CHOICE] })).toEqual([
    { path: 'title', code: 'required' },
  ]);
});

test('requires a question', () => {
  expect(getErrors()).toEqual([{ path: 'questions', code: 'no_questions' }]);
});

test.each([
  ['id', 'duplicate_id', { id: 'shelf' }],
  ['label', 'required', { label: ' ' }],
  ['options', 'too_few_options', { type: 'multi_choice', options: ['One'] }],
  ['options', 'empty_option', { type: 'multi_choice', options: ['One', ' '] }],
  ['options', 'duplicate_option', { type: 'multi_choice', options: ['One', 'one '] }],
  ['max', 'min_above_max', { type: 'number', min: 2, max: 1 }],
  ['max', 'not_applicable', { type: 'text', min: 2 }],
  ['condition', 'invalid_condition_value', { condition: { question_id: 'shelf', value: 'Side' } }],
])('reports %s as %s', (field, code, overrides) => {
  expect(getErrors(CHOICE, buildQuestion(overrides))).toEqual([
    { path: `questions.1.${field}`, code },
  ]);
});

test('rejects a condition on a later question', () => {
  const dependent = buildQuestion({ condition: { question_id: 'shelf', value: 'Top' } });

  expect(getErrors(dependent, CHOICE)).toEqual([
    { path: 'questions.0.condition', code: 'invalid_condition_question' },
  ]);
});
