import { ActionIcon, Group } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiContentCopy, mdiTrashCanOutline } from '@mdi/js';
import { MAX_QUESTION_COUNT } from '@shelfroute/core/records/template';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { useConfirm } from '../../hooks/useConfirm';
import { duplicateQuestion, moveQuestion, removeQuestion } from './questionEdits';
import type { QuestionEditProps } from './QuestionFields';

export function QuestionActions({ question, index, questions, onChange }: QuestionEditProps) {
  const { t } = useTranslation('templates');
  const confirm = useConfirm();

  function requestRemoval() {
    const applyRemoval = () => onChange(removeQuestion(questions, question.id));
    if (question.label.trim() === '') return applyRemoval();
    const hasDependents = questions.some(({ condition }) => condition?.question_id === question.id);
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
      onClick: () => onChange(moveQuestion(questions, index, index - 1)),
    },
    {
      name: 'moveDown',
      icon: mdiArrowDown,
      isDisabled: index === questions.length - 1,
      onClick: () => onChange(moveQuestion(questions, index, index + 1)),
    },
    {
      name: 'duplicate',
      icon: mdiContentCopy,
      isDisabled: questions.length >= MAX_QUESTION_COUNT,
      onClick: () => onChange(duplicateQuestion(questions, index)),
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
