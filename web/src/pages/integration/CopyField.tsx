import { ActionIcon, CopyButton, TextInput } from '@mantine/core';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';

export function CopyField({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation('integration');
  return (
    <TextInput
      label={label}
      value={value}
      readOnly
      flex={1}
      onFocus={(event) => event.currentTarget.select()}
      rightSection={
        <CopyButton value={value}>
          {({ copied, copy }) => (
            <ActionIcon
              variant="subtle"
              color={copied ? 'success' : 'muted'}
              aria-label={copied ? t('copied') : t('copy', { label })}
              onClick={copy}
            >
              <Icon path={copied ? mdiCheck : mdiContentCopy} size={18} />
            </ActionIcon>
          )}
        </CopyButton>
      }
    />
  );
}
