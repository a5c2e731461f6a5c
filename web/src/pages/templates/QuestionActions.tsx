import { ActionIcon, Group } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiContentCopy, mdiTrashCanOutline } from '@mdi/js';
import { MAX_QUESTION_COUNT, type Question } from '@shelfroute/core/records/template';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { useConfirm } from '../../hooks/useConfirm';
import { duplicateQuestion, moveQuestion, removeQuestion } from './questionEdits';
import type { EditQuestions } from './useTemplateDraft';

export interface QuestionActionsProps {
  question: Question;
  index: number;
  questionCount: number;
  /** Whether another question's condition refers to this one. */
  hasDependents: boolean;
  onEdit: EditQuestions;
}

export function QuestionActions(props: QuestionActionsProps) {
  const { question, index, questionCount, hasDependents, onEdit } = props;
  const { t } = useTranslation('templates');
  const confirm = useConfirm();

  function requestRemoval() {
    const applyRemoval = () => onEdit((questions) => removeQuestion(questions, question.id));
    if (question.label.trim() === '') return applyRemoval();
    confirm({
      title: t('remove.title'),
      message: t(hasDependents ? 'remove.messageWithDependents' : 'remove.message', {
        label: question.label,
      }),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
      onConfirm: applyRemoval,
    });
  }

  const actions = [
    {
      name: 'moveUp',
      icon: mdiArrowUp,
      isDisabled: index === 0,
      onClick: () => onEdit((questions) => moveQuestion(questions, index, index - 1)),
    },
    {
      name: 'moveDown',
      icon: mdiArrowDown,
      isDisabled: index === questionCount - 1,
      onClick: () => onEdit((questions) => moveQuestion(questions, index, index + 1)),
    },
    {
      name: 'duplicate',
      icon: mdiContentCopy,
      isDisabled: questionCount >= MAX_QUESTION_COUNT,
      onClick: () => onEdit((questions) => duplicateQuestion(questions, index)),
    },
    { name: 'remove', icon: mdiTrashCanOutline, isDisabled: false, onClick: requestRemoval },
  ] as const;

  return (
    <Group gap={0} wrap="nowrap">
      {actions.map(({ name, icon, isDisabled, onClick }) => {
        const label = t(`question.${name}`, { number: index + 1 });
        return (
          <ActionIcon
            key={name}
            variant="subtle"
            color="muted"
            bg={isDisabled ? 'transparent' : undefined}
            aria-label={label}
            title={label}
            disabled={isDisabled}
            onClick={onClick}
          >
            <Icon path={icon} size={18} />
          </ActionIcon>
        );
      })}
    </Group>
  );
}
