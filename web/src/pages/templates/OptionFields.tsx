import { Button, CloseButton, Group, Input, Stack, TextInput } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { MAX_OPTION_COUNT } from '@shelfroute/core/records/template';
import { MIN_OPTION_COUNT } from '@shelfroute/core/templateValidation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';

interface OptionFieldsProps {
  options: string[];
  error: string | undefined;
  onRename: (optionIndex: number, text: string) => void;
  onChange: (options: string[]) => void;
}

export function OptionFields({ options, error, onRename, onChange }: OptionFieldsProps) {
  const { t } = useTranslation('templates');
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function addOption() {
    setAddedIndex(options.length);
    onChange([...options, '']);
  }

  return (
    <Stack gap="xs" role="group" aria-label={t('question.options')}>
      <Input.Label labelElement="div">{t('question.options')}</Input.Label>
      {options.map((option, index) => (
        <Group key={index} gap="xs" wrap="nowrap">
          <TextInput
            flex={1}
            aria-label={t('question.option', { number: index + 1 })}
            placeholder={t('question.option', { number: index + 1 })}
            value={option}
            error={Boolean(error)}
            autoFocus={index === addedIndex}
            onChange={(event) => onRename(index, event.currentTarget.value)}
          />
          <CloseButton
            aria-label={t('question.removeOption', { number: index + 1 })}
            disabled={options.length <= MIN_OPTION_COUNT}
            onClick={() => onChange(options.toSpliced(index, 1))}
          />
        </Group>
      ))}
      {error && <Input.Error>{error}</Input.Error>}
      <Group>
        <Button
          variant="subtle"
          size="compact-sm"
          leftSection={<Icon path={mdiPlus} size={16} />}
          disabled={options.length >= MAX_OPTION_COUNT}
          onClick={addOption}
        >
          {t('question.addOption')}
        </Button>
      </Group>
    </Stack>
  );
}
