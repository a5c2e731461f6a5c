import { Group, Text, UnstyledButton } from '@mantine/core';
import { mdiDragVertical } from '@mdi/js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { joinDetails } from '../../components/joinDetails';
import { QuestionActions, type QuestionActionsProps } from './QuestionActions';
import { QUESTION_ICONS } from './questionIcons';
import { useAnswerLabel } from './useAnswerLabel';

export const DRAG_DATA_TYPE = 'application/x-question-index';

interface QuestionHeaderProps extends QuestionActionsProps {
  /** The index of the question that this one's condition refers to. */
  conditionIndex: number;
  error: string | undefined;
  isExpanded: boolean;
  onExpand: (questionId: string | undefined) => void;
}

/** No prop changes when another question is edited, so a keystroke renders one header, not 100. */
export const QuestionHeader = memo(function QuestionHeader(props: QuestionHeaderProps) {
  const { conditionIndex, error, isExpanded, onExpand, ...actionProps } = props;
  const { question, index } = actionProps;
  const { t } = useTranslation('templates');
  const getAnswerLabel = useAnswerLabel();
  const { condition } = question;
  const summary = joinDetails(
    t(`type.${question.type}`),
    question.required && t('question.required'),
    condition &&
      t('question.conditionSummary', {
        number: conditionIndex + 1,
        answer: getAnswerLabel(condition.value),
      }),
  );

  return (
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
      <UnstyledButton
        flex={1}
        miw={0}
        aria-expanded={isExpanded}
        onClick={() => onExpand(isExpanded ? undefined : question.id)}
      >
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
      <QuestionActions {...actionProps} />
    </Group>
  );
});
