import { Paper } from '@mantine/core';
import { colors } from '@shelfroute/core/theme';
import type { DragEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { moveQuestion } from './questionEdits';
import { type QuestionEditProps, QuestionFields } from './QuestionFields';
import { DRAG_DATA_TYPE, QuestionHeader } from './QuestionHeader';
import type { EditQuestions } from './useTemplateDraft';

interface QuestionCardProps extends Omit<QuestionEditProps, 'onChange'> {
  isExpanded: boolean;
  /** Both callbacks must be stable. */
  onExpand: (questionId: string | undefined) => void;
  onEdit: EditQuestions;
}

export function QuestionCard({ isExpanded, onExpand, onEdit, ...fieldProps }: QuestionCardProps) {
  const { question, index, questions, errors } = fieldProps;
  const { t } = useTranslation('templates');
  const error = Object.entries(errors).find(([path]) =>
    path.startsWith(`questions.${index}.`),
  )?.[1];
  const borderColor = error ? colors.error : isExpanded ? colors.primary : colors.border;

  function allowQuestionDrop(event: DragEvent) {
    if (event.dataTransfer.types.includes(DRAG_DATA_TYPE)) event.preventDefault();
  }

  function dropQuestion(event: DragEvent) {
    const fromIndex = event.dataTransfer.getData(DRAG_DATA_TYPE);
    if (fromIndex) onEdit(() => moveQuestion(questions, Number(fromIndex), index));
  }

  return (
    <Paper
      component="section"
      aria-label={t('question.number', { number: index + 1 })}
      withBorder
      style={{ borderColor }}
      onDragOver={allowQuestionDrop}
      onDrop={dropQuestion}
    >
      <QuestionHeader
        question={question}
        index={index}
        questionCount={questions.length}
        conditionIndex={questions.findIndex(({ id }) => id === question.condition?.question_id)}
        hasDependents={questions.some(({ condition }) => condition?.question_id === question.id)}
        error={error}
        isExpanded={isExpanded}
        onExpand={onExpand}
        onEdit={onEdit}
      />
      {isExpanded && (
        <QuestionFields
          {...fieldProps}
          onChange={(changedQuestions) => onEdit(() => changedQuestions)}
        />
      )}
    </Paper>
  );
}
