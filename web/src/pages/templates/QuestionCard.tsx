import { Group, Paper, Text, UnstyledButton } from '@mantine/core';
import { mdiDragVertical } from '@mdi/js';
import { colors } from '@shelfroute/core/theme';
import type { DragEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { joinDetails } from '../../components/joinDetails';
import { QuestionActions } from './QuestionActions';
import { moveQuestion } from './questionEdits';
import { type QuestionEditProps, QuestionFields } from './QuestionFields';
import { QUESTION_ICONS } from './questionIcons';
import { useAnswerLabel } from './useAnswerLabel';

const DRAG_DATA_TYPE = 'application/x-question-index';

interface QuestionCardProps extends QuestionEditProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function QuestionCard({ isExpanded, onToggle, ...editProps }: QuestionCardProps) {
  const { question, index, questions, errors, onChange } = editProps;
  const { t } = useTranslation('templates');
  const getAnswerLabel = useAnswerLabel();
  const error = Object.entries(errors).find(([path]) =>
    path.startsWith(`questions.${index}.`),
  )?.[1];
  const { condition } = question;
  const summary = joinDetails(
    t(`type.${question.type}`),
    question.required && t('question.required'),
    condition &&
      t('question.conditionSummary', {
        number: questions.findIndex(({ id }) => id === condition.question_id) + 1,
        answer: getAnswerLabel(condition.value),
      }),
  );
  const borderColor = error ? colors.error : isExpanded ? colors.primary : colors.border;

  function allowQuestionDrop(event: DragEvent) {
    if (event.dataTransfer.types.includes(DRAG_DATA_TYPE)) event.preventDefault();
  }

  function dropQuestion(event: DragEvent) {
    const fromIndex = event.dataTransfer.getData(DRAG_DATA_TYPE);
    if (fromIndex) onChange(moveQuestion(questions, Number(fromIndex), index));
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
      <Group
        p="md"
        pl="xs"
        gap="xs"
        wrap="nowrap"
        draggable
        onDragStart={(event) => event.dataTransfer.setData(DRAG_DATA_TYPE, String(index))}
      >
        <Group c="dimmed" style={{ cursor: 'grab' }}>
          <Icon path={mdiDragVertical} size={20} />
        </Group>
        <UnstyledButton flex={1} miw={0} aria-expanded={isExpanded} onClick={onToggle}>
          <Group gap="md" wrap="nowrap">
            <IconTile path={QUESTION_ICONS[question.type]} tone={error ? 'error' : 'primary'} />
            <div style={{ minWidth: 0 }}>
              <Text size="sm" fw={600} truncate>
                {index + 1}. {question.label || t('question.untitled')}
              </Text>
              <Text size="xs" c={error && !isExpanded ? 'error' : 'dimmed'} truncate>
                {error && !isExpanded ? error : summary}
              </Text>
            </div>
          </Group>
        </UnstyledButton>
        <QuestionActions {...editProps} />
      </Group>
      {isExpanded && <QuestionFields {...editProps} />}
    </Paper>
  );
}
