import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { useTranslation } from 'react-i18next';

interface Confirmation {
  title: string;
  /** Names the record and the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

/** Returns a function that opens a confirmation dialog. */
export function useConfirm() {
  const { t } = useTranslation();
  return ({ title, message, confirmLabel, cancelLabel, isDestructive, onConfirm }: Confirmation) => {
    modals.openConfirmModal({
      title,
      children: <Text size="sm">{message}</Text>,
      labels: { confirm: confirmLabel, cancel: cancelLabel ?? t('action.cancel') },
      confirmProps: { color: isDestructive ? 'error' : 'primary' },
      onConfirm,
    });
  };
}
