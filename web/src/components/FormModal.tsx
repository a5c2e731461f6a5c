import { Modal, type ModalProps, Stack } from '@mantine/core';
import { useModals } from '@mantine/modals';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../hooks/useConfirm';
import { useRestoreFocus } from '../hooks/useRestoreFocus';
import { FormActions } from './FormActions';

interface FormModalProps {
  title: string;
  size?: ModalProps['size'];
  submitLabel: string;
  /** Closing a form with unsaved input asks first. */
  isDirty: boolean;
  isPending: boolean;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  onClose: () => void;
  children: ReactNode;
}

/** A dialog around a form. It is open while it is mounted. */
export function FormModal(props: FormModalProps) {
  const { title, size, submitLabel, isDirty, isPending, onSubmit, onClose, children } = props;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isConfirming = useModals().modals.length > 0;
  useRestoreFocus();

  function requestClose() {
    if (isPending) return;
    if (!isDirty) return onClose();
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
      onConfirm: onClose,
    });
  }

  return (
    <Modal
      opened
      title={title}
      size={size}
      onClose={requestClose}
      closeOnEscape={!isConfirming}
      trapFocus={!isConfirming}
    >
      <form onSubmit={onSubmit} noValidate>
        <Stack>
          {children}
          <FormActions submitLabel={submitLabel} isPending={isPending} onCancel={requestClose} />
        </Stack>
      </form>
    </Modal>
  );
}
