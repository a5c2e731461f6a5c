import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { once } from 'es-toolkit';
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

export function getConfirmModalProps(confirmation: Confirmation) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm } = confirmation;
  return {
    title,
    children: <Text size="sm">{message}</Text>,
    labels: { confirm: confirmLabel, cancel: cancelLabel },
    confirmProps: { color: isDestructive ? 'error' : 'primary' },
    // The button stays clickable during the closing transition.
    onConfirm: once(onConfirm),
  };
}

/** Returns a function that opens a confirmation dialog and returns its modal id. */
export function useConfirm() {
  const { t } = useTranslation();
  return (confirmation: Confirmation): string =>
    modals.openConfirmModal(
      getConfirmModalProps({ cancelLabel: t('action.cancel'), ...confirmation }),
    );
}
