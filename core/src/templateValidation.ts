import { MAX_NAME_LENGTH } from './records/fields';
import {
  MAX_OPTION_COUNT,
  MAX_QUESTION_COUNT,
  type Question,
  type Template,
} from './records/template';

type TemplateErrorCode =
  | 'required'
  | 'too_long'
  | 'no_questions'
  | 'too_many_questions'
  | 'duplicate_id'
  | 'too_few_options'
  | 'too_many_options'
  | 'empty_option'
  | 'duplicate_option'
  | 'min_above_max'
  | 'not_applicable'
  | 'invalid_condition_question'
  | 'invalid_condition_value';

interface TemplateError {
  /** The form path of the field, such as `title` or `questions.2.options`. */
  path: string;
  code: TemplateErrorCode;
}

export const MIN_OPTION_COUNT = 2;

export function isChoiceQuestion({ type }: Pick<Question, 'type'>): boolean {
  return type === 'single_choice' || type === 'multi_choice';
}

/** Returns the answers to `question` that a later question can depend on; none for other types. */
export function getConditionValues(question: Question): (boolean | string)[] {
  if (question.type === 'yes_no') return [true, false];
  return isChoiceQuestion(question) ? (question.options ?? []) : [];
}

function getTextError(text: string): TemplateErrorCode | null {
  if (text.trim() === '') return 'required';
  return text.trim().length > MAX_NAME_LENGTH ? 'too_long' : null;
}

function getQuestionCountError(questionCount: number): TemplateErrorCode | null {
  if (questionCount === 0) return 'no_questions';
  return questionCount > MAX_QUESTION_COUNT ? 'too_many_questions' : null;
}

function getOptionsError(question: Question): TemplateErrorCode | null {
  const options = (question.options ?? []).map((option) => option.trim().toLowerCase());
  if (!isChoiceQuestion(question)) return options.length > 0 ? 'not_applicable' : null;
  if (options.length < MIN_OPTION_COUNT) return 'too_few_options';
  if (options.length > MAX_OPTION_COUNT) return 'too_many_options';
  if (options.includes('')) return 'empty_option';
  if (options.some((option) => option.length > MAX_NAME_LENGTH)) return 'too_long';
  return new Set(options).size < options.length ? 'duplicate_option' : null;
}

function getRangeError({ type, min, max }: Question): TemplateErrorCode | null {
  if (type !== 'number') return min === undefined && max === undefined ? null : 'not_applicable';
  return min !== undefined && max !== undefined && min > max ? 'min_above_max' : null;
}

function getConditionError(
  { condition }: Question,
  earlierQuestions: Question[],
): TemplateErrorCode | null {
  if (!condition) return null;
  const source = earlierQuestions.find(({ id }) => id === condition.question_id);
  const values = source ? getConditionValues(source) : [];
  if (values.length === 0) return 'invalid_condition_question';
  return values.includes(condition.value) ? null : 'invalid_condition_value';
}

/** Returns at most one error per field, in form order. A template with none can be published. */
export function getTemplateErrors({
  title,
  questions,
}: Pick<Template, 'title' | 'questions'>): TemplateError[] {
  const results = [
    { path: 'title', code: getTextError(title) },
    { path: 'questions', code: getQuestionCountError(questions.length) },
  ];
  questions.forEach((question, index) => {
    const path = `questions.${index}`;
    const earlierQuestions = questions.slice(0, index);
    const hasDuplicateId = earlierQuestions.some(({ id }) => id === question.id);
    results.push(
      { path: `${path}.id`, code: hasDuplicateId ? 'duplicate_id' : null },
      { path: `${path}.label`, code: getTextError(question.label) },
      { path: `${path}.options`, code: getOptionsError(question) },
      { path: `${path}.max`, code: getRangeError(question) },
      { path: `${path}.condition`, code: getConditionError(question, earlierQuestions) },
    );
  });
  return results.flatMap(({ path, code }) => (code ? [{ path, code }] : []));
}
