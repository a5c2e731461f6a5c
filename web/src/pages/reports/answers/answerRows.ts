import { isAnswered } from '@shelfroute/core/questionnaire';
import type { Question, Template } from '@shelfroute/core/records/template';
import type { Answer, Answers } from '@shelfroute/core/records/visit';
import { union } from 'es-toolkit';

import type { ReportSource } from '../fetchReportRows';
import type { ReportVisit } from '../reportVisit';

export interface AnswerRow {
  id: string;
  visit: ReportVisit;
  version: number;
  answers: Answers;
}

/** One wording of a question. Versions that word it alike share an entry. */
export interface ReportQuestion extends Pick<Question, 'id' | 'type' | 'label'> {
  key: string;
  /** Ascending. */
  versions: number[];
  /** The choices of all its versions; empty unless it is a yes/no or choice question. */
  choices: (string | boolean)[];
}

export interface QuestionTotals {
  question: ReportQuestion;
  answeredCount: number;
  /** `share` is a fraction of `answeredCount`. */
  choices: { value: string | boolean; count: number; share: number }[];
  /** Null unless a number was given. */
  numbers: { average: number; min: number; max: number } | null;
}

export function createAnswerSource(templateId: string): ReportSource<'visits', AnswerRow> {
  return {
    collectionName: 'visits',
    isRelevant: ({ result }) => result?.outcome === 'completed',
    // Tasks are not filtered, because a task's template can change after its visit has started.
    filters: { template_id: templateId },
    toRows: ({ visit, record: { template_id, template_version, answers } }) =>
      template_id === templateId && template_version !== null
        ? [{ id: visit.id, visit, version: template_version, answers }]
        : [],
  };
}

/** Returns the questions of the versions that `rows` used, those of the newest version first. */
export function listReportQuestions(
  templates: readonly Template[],
  rows: readonly AnswerRow[],
): ReportQuestion[] {
  const usedVersions = new Set(rows.map(({ version }) => version));
  const usedTemplates = templates
    .filter(({ version }) => usedVersions.has(version))
    .sort((first, second) => second.version - first.version);

  const questionsByKey = new Map<string, ReportQuestion>();
  for (const { version, questions } of usedTemplates) {
    for (const { id, type, label, options = [] } of questions) {
      const key = `${id}/${type}/${label}`;
      const { versions = [], choices = [] } = questionsByKey.get(key) ?? {};
      questionsByKey.set(key, {
        key,
        id,
        type,
        label,
        versions: [version, ...versions],
        choices: type === 'yes_no' ? [true, false] : union(choices, options),
      });
    }
  }
  return [...questionsByKey.values()];
}

/** Returns null when `row` has no answer, or used a version with another wording. */
export function getAnswer(row: AnswerRow, question: ReportQuestion): Answer | null {
  const answer = row.answers[question.id];
  return question.versions.includes(row.version) && isAnswered(answer) ? answer : null;
}

function summariseNumbers(numbers: readonly number[]): QuestionTotals['numbers'] {
  if (numbers.length === 0) return null;
  return {
    average: numbers.reduce((sum, value) => sum + value) / numbers.length,
    min: numbers.reduce((min, value) => Math.min(min, value)),
    max: numbers.reduce((max, value) => Math.max(max, value)),
  };
}

export function getQuestionTotals(
  question: ReportQuestion,
  rows: readonly AnswerRow[],
): QuestionTotals {
  const answers = rows.map((row) => getAnswer(row, question)).filter((answer) => answer !== null);
  const values = answers.flat();
  return {
    question,
    answeredCount: answers.length,
    choices: question.choices.map((value) => {
      const count = values.filter((given) => given === value).length;
      return { value, count, share: count === 0 ? 0 : count / answers.length };
    }),
    numbers: summariseNumbers(answers.filter((answer) => typeof answer === 'number')),
  };
}
