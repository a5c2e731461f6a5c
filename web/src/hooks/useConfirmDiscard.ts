import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Returns a function that asks whether to discard unsaved input, and returns the modal id. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (onConfirm: () => void): string =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
      onConfirm,
    });
}
