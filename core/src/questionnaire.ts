import type { Question } from './records/template';
import type { Answer, Answers } from './records/visit';

export type AnswerError = 'required' | 'not_a_number' | 'below_min' | 'above_max';

/** Parses a number typed with a decimal point or comma. Returns null for other text. */
export function parseNumberAnswer(answer: Answer): number | null {
  if (typeof answer === 'number') return answer;
  const text = String(answer).trim().replace(',', '.');
  return /^-?(\d{1,15}\.?\d*|\.\d+)$/.test(text) ? Number(text) : null;
}

export function isAnswered(answer: Answer | undefined): answer is Answer {
  if (typeof answer === 'string') return answer.trim() !== '';
  if (Array.isArray(answer)) return answer.length > 0;
  return answer !== undefined;
}

/** Returns the questions whose condition holds. A question that depends on a hidden one is hidden. */
export function getVisibleQuestions(questions: readonly Question[], answers: Answers): Question[] {
  const visibleIds = new Set<string>();
  return questions.filter(({ id, condition }) => {
    const isVisible =
      !condition ||
      (visibleIds.has(condition.question_id) &&
        [answers[condition.question_id]].flat().includes(condition.value));
    if (isVisible) visibleIds.add(id);
    return isVisible;
  });
}

export function getAnswerError(question: Question, answer: Answer | undefined): AnswerError | null {
  if (!isAnswered(answer)) return question.required ? 'required' : null;
  if (question.type !== 'number') return null;
  const value = parseNumberAnswer(answer);
  if (value === null) return 'not_a_number';
  if (question.min !== undefined && value < question.min) return 'below_min';
  if (question.max !== undefined && value > question.max) return 'above_max';
  return null;
}

/** Returns the errors of visible questions by question id. */
export function getAnswerErrors(
  questions: readonly Question[],
  answers: Answers,
): Record<string, AnswerError> {
  const errors: Record<string, AnswerError> = {};
  for (const question of getVisibleQuestions(questions, answers)) {
    const error = getAnswerError(question, answers[question.id]);
    if (error) errors[question.id] = error;
  }
  return errors;
}

/** Returns the valid answers to visible questions, with number text converted to numbers. */
export function getSubmittedAnswers(questions: readonly Question[], answers: Answers): Answers {
  const submitted: Answers = {};
  for (const question of getVisibleQuestions(questions, answers)) {
    const answer = answers[question.id];
    if (!isAnswered(answer) || getAnswerError(question, answer)) continue;
    submitted[question.id] =
      question.type === 'number' ? (parseNumberAnswer(answer) ?? answer) : answer;
  }
  return submitted;
}

/** Counts the visible questions, and those of them that have a valid answer. */
export function countAnswers(questions: readonly Question[], answers: Answers) {
  return {
    answeredCount: Object.keys(getSubmittedAnswers(questions, answers)).length,
    questionCount: getVisibleQuestions(questions, answers).length,
  };
}
