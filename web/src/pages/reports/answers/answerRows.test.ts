import {
  buildQuestion,
  buildTask,
  buildTemplate,
  buildVisit,
} from '@shelfroute/dev/testing/builders';
import { expect, test } from 'vitest';

import { toReportVisits } from '../reportVisit';
import {
  createAnswerSource,
  getAnswer,
  getQuestionTotals,
  listReportQuestions,
} from './answerRows';

const [visit] = toReportVisits([buildTask({ current_visit_id: 'visit-1' })]);
const buildRow = (version, answer) => ({
  id: visit.id,
  visit,
  version,
  answers: { 'question-1': answer },
});

/** Returns versions 1, 2, ... of a template whose only question has the given fields. */
const buildVersions = (...questionFields) =>
  questionFields.map((fields, index) =>
    buildTemplate({ version: index + 1, questions: [buildQuestion(fields)] }),
  );

const listTotals = (templates, rows) =>
  listReportQuestions(templates, rows).map((question) => getQuestionTotals(question, rows));

test('totals yes and no across versions that word a question alike', () => {
  const rows = [buildRow(1, true), buildRow(2, false), buildRow(2, false), buildRow(2, false)];

  expect(listTotals(buildVersions({}, {}), rows)).toMatchObject([
    {
      question: { versions: [1, 2] },
      choices: [
        { value: true, count: 1, share: 0.25 },
        { value: false, count: 3, share: 0.75 },
      ],
    },
  ]);
});

test("keeps each answer under its own version's wording", () => {
  const templates = buildVersions(
    { label: 'Is the shelf full?' },
    { label: 'Is the shelf empty?' },
  );
  const rows = [buildRow(1, true), buildRow(2, false)];

  const questions = listReportQuestions(templates, rows);

  expect(
    questions.map((question) => [question.label, ...rows.map((row) => getAnswer(row, question))]),
  ).toEqual([
    ['Is the shelf empty?', null, false],
    ['Is the shelf full?', true, null],
  ]);
});

test('keeps the total of a choice that a later version removed', () => {
  const templates = buildVersions(
    { type: 'single_choice', options: ['Top', 'Floor'] },
    { type: 'single_choice', options: ['Top', 'Middle'] },
  );

  const [{ choices }] = listTotals(templates, [buildRow(1, 'Floor'), buildRow(2, 'Top')]);

  expect(choices).toMatchObject([
    { value: 'Top', count: 1 },
    { value: 'Middle', count: 0 },
    { value: 'Floor', count: 1 },
  ]);
});

test('gives the share of a multiple choice among the visits that answered', () => {
  const templates = buildVersions({ type: 'multi_choice', options: ['Discount', 'Tasting'] });
  const rows = [buildRow(1, ['Discount', 'Tasting']), buildRow(1, ['Discount']), buildRow(1, [])];

  expect(listTotals(templates, rows)[0].choices).toMatchObject([{ share: 1 }, { share: 0.5 }]);
});

test('summarises numbers, with 0 as an answer', () => {
  const rows = [buildRow(1, 0), buildRow(1, 9), buildRow(1, undefined)];

  expect(listTotals(buildVersions({ type: 'number' }), rows)[0].numbers).toEqual({
    average: 4.5,
    min: 0,
    max: 9,
  });
});

test('leaves out a version that no visit used', () => {
  const templates = buildVersions({ label: 'Old' }, { label: 'New' });

  expect(listReportQuestions(templates, [buildRow(2, true)])).toMatchObject([{ label: 'New' }]);
});

test('leaves out a visit that answered another template', () => {
  const record = buildVisit({ template_id: 'template-2', template_version: 1 });

  expect(createAnswerSource('template-1').toRows({ visit, record })).toEqual([]);
});
