import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();

  return (
    <TextField
      label={label}
      isLabelHidden
      role="searchbox"
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
