import type { Question, QuestionType } from '@shelfroute/core/records/template';
import { isChoiceQuestion, MIN_OPTION_COUNT } from '@shelfroute/core/templateValidation';

/** Returns `question` as `type`, keeping only the settings that apply to that type. */
export function changeQuestionType(question: Question, type: QuestionType): Question {
  const { options = Array<string>(MIN_OPTION_COUNT).fill(''), min, max, ...common } = question;
  if (isChoiceQuestion({ type })) return { ...common, type, options };
  return type === 'number' ? { ...common, type, min, max } : { ...common, type };
}

export function createQuestion(type: QuestionType): Question {
  return changeQuestionType({ id: crypto.randomUUID(), type, label: '', required: true }, type);
}

export function duplicateQuestion(questions: Question[], index: number): Question[] {
  return questions.flatMap((question, questionIndex) =>
    questionIndex === index ? [question, { ...question, id: crypto.randomUUID() }] : [question],
  );
}

export function moveQuestion(
  questions: Question[],
  fromIndex: number,
  toIndex: number,
): Question[] {
  const moved = questions.slice(fromIndex, fromIndex + 1);
  return questions.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, ...moved);
}

/** Removes a question. Questions that depended on it are then always shown. */
export function removeQuestion(questions: Question[], questionId: string): Question[] {
  return questions
    .filter(({ id }) => id !== questionId)
    .map((question) =>
      question.condition?.question_id === questionId
        ? { ...question, condition: undefined }
        : question,
    );
}

/** Changes the text of an option, and of the conditions that refer to it. */
export function renameOption(
  questions: Question[],
  { id, options = [] }: Question,
  optionIndex: number,
  text: string,
): Question[] {
  const previousText = options[optionIndex];
  // While two options have the same text, a condition on that text may mean the other one.
  const isUnique = options.filter((option) => option === previousText).length === 1;
  return questions.map((question) => {
    if (question.id === id) return { ...question, options: options.with(optionIndex, text) };
    const { condition } = question;
    return isUnique && condition?.question_id === id && condition.value === previousText
      ? { ...question, condition: { ...condition, value: text } }
      : question;
  });
}

/** Trims option texts and condition values alike, so that they still match once published. */
export function trimQuestions(questions: Question[]): Question[] {
  return questions.map(({ options, condition, ...question }) => ({
    ...question,
    options: options?.map((option) => option.trim()),
    condition:
      typeof condition?.value === 'string'
        ? { ...condition, value: condition.value.trim() }
        : condition,
  }));
}
