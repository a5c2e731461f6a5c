import { Button, SimpleGrid } from '@mantine/core';
import { QUESTION_TYPES, type QuestionType } from '@shelfroute/core/records/template';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { QUESTION_ICONS } from './questionIcons';

interface AddQuestionButtonsProps {
  isDisabled: boolean;
  onAdd: (type: QuestionType) => void;
}

export function AddQuestionButtons({ isDisabled, onAdd }: AddQuestionButtonsProps) {
  const { t } = useTranslation('templates');
  return (
    <SimpleGrid cols={{ base: 2, lg: 3 }} spacing="sm">
      {QUESTION_TYPES.map((type) => (
        <Button
          key={type}
          variant="default"
          justify="flex-start"
          leftSection={<Icon path={QUESTION_ICONS[type]} size={18} />}
          disabled={isDisabled}
          onClick={() => onAdd(type)}
        >
          {t(`type.${type}`)}
        </Button>
      ))}
    </SimpleGrid>
  );
}
