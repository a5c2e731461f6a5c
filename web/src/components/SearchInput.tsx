import { CloseButton, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import classes from './Filter.module.css';
import { Icon } from './Icon';

const DEBOUNCE_MS = 200;

interface SearchInputProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  /** Called once typing pauses. */
  onChange: (value: string) => void;
  width?: number | string;
}

export function SearchInput({ label, value, onChange, width = 256 }: SearchInputProps) {
  const { t } = useTranslation();
  // Typed text that `value` does not reflect yet.
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === value) setDraft(null);
  const reportChange = useDebouncedCallback(onChange, DEBOUNCE_MS);

  function changeText(text: string) {
    setDraft(text);
    reportChange(text);
  }

  const text = draft ?? value;
  return (
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      w={width}
      classNames={{ input: classes.search }}
      value={text}
      onChange={(event) => changeText(event.currentTarget.value)}
      leftSection={<Icon path={mdiMagnify} size={18} />}
      rightSection={
        text && <CloseButton aria-label={t('action.clear')} onClick={() => changeText('')} />
      }
    />
  );
}
