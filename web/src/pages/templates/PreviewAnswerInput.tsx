import { Button, Center, Checkbox, Group, Radio, Stack, TextInput } from '@mantine/core';
import { mdiCameraOutline } from '@mdi/js';
import { getAnswerError } from '@shelfroute/core/questionnaire';
import type { Question } from '@shelfroute/core/records/template';
import type { Answer } from '@shelfroute/core/records/visit';
import { colors, radii } from '@shelfroute/core/theme';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { useAnswerLabel } from './useAnswerLabel';

interface PreviewAnswerInputProps {
  question: Question;
  answer: Answer | undefined;
  onChange: (answer: Answer) => void;
}

export function PreviewAnswerInput({ question, answer, onChange }: PreviewAnswerInputProps) {
  const { t } = useTranslation('templates');
  const getAnswerLabel = useAnswerLabel();
  const text = typeof answer === 'string' ? answer : '';
  const options = question.options?.filter((option) => option !== '') ?? [];

  switch (question.type) {
    case 'text':
    case 'number': {
      const error = getAnswerError(question, text);
      return (
        <TextInput
          aria-label={question.label || t('question.untitled')}
          placeholder={t(`type.${question.type}`)}
          value={text}
          error={
            error &&
            error !== 'required' &&
            t(`preview.${error}`, { min: question.min, max: question.max })
          }
          onChange={(event) => onChange(event.currentTarget.value)}
        />
      );
    }
    case 'yes_no':
      return (
        <Group gap="sm" grow>
          {[true, false].map((value) => (
            <Button
              key={String(value)}
              variant={answer === value ? 'filled' : 'default'}
              aria-pressed={answer === value}
              onClick={() => onChange(value)}
            >
              {getAnswerLabel(value)}
            </Button>
          ))}
        </Group>
      );
    case 'single_choice':
      return (
        <Radio.Group value={text || null} onChange={onChange}>
          <Stack gap="sm">
            {options.map((option, index) => (
              <Radio key={index} value={option} label={option} />
            ))}
          </Stack>
        </Radio.Group>
      );
    case 'multi_choice':
      return (
        <Checkbox.Group value={Array.isArray(answer) ? answer : []} onChange={onChange}>
          <Stack gap="sm">
            {options.map((option, index) => (
              <Checkbox key={index} value={option} label={option} />
            ))}
          </Stack>
        </Checkbox.Group>
      );
    case 'photo':
      return (
        <Center w={72} h={72} c="primary" bg={colors.primaryTint} bdrs={radii.control}>
          <Icon path={mdiCameraOutline} size={24} />
        </Center>
      );
  }
}
