import { Modal, type ModalProps, Stack } from '@mantine/core';
import { useModals } from '@mantine/modals';
import type { ComponentProps, ReactNode } from 'react';

import { useConfirmDiscard } from '../hooks/useConfirmDiscard';
import { useRestoreFocus } from '../hooks/useRestoreFocus';
import { FormActions } from './FormActions';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormModalProps {
  title: string;
  size?: ModalProps['size'];
  submitLabel: string;
  /** Closing or leaving a form with unsaved input asks first. */
  isDirty: boolean;
  isPending: boolean;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  onClose: () => void;
  children: ReactNode;
}

/** A dialog around a form. It is open while it is mounted. */
export function FormModal(props: FormModalProps) {
  const { title, size, submitLabel, isDirty, isPending, onSubmit, onClose, children } = props;
  const confirmDiscard = useConfirmDiscard();
  const isConfirming = useModals().modals.length > 0;
  useRestoreFocus();

  function requestClose() {
    if (isPending) return;
    if (isDirty) confirmDiscard(onClose);
    else onClose();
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
      {(isDirty || isPending) && <UnsavedChangesGuard />}
      <form onSubmit={onSubmit} noValidate>
        <Stack>
          {children}
          <FormActions submitLabel={submitLabel} isPending={isPending} onCancel={requestClose} />
        </Stack>
      </form>
    </Modal>
  );
}
