import { Modal, type ModalProps, Stack } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';

import { useConfirmDiscard } from '../hooks/useConfirmDiscard';
import { useDialogProps } from '../hooks/useDialogProps';
import { FormActions } from './FormActions';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormModalProps {
  title: string;
  size?: ModalProps['size'];
  submitLabel: string;
  /** Closing or leaving a form with unsaved input asks first. */
  isDirty: boolean;
  isPending: boolean;
  /** Why the last submission failed. */
  error?: unknown;
  /** Shown above the buttons, where it stays in view while the form scrolls. */
  progress?: ReactNode;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  onClose: () => void;
  /** Offers "Stop" while the form is pending. */
  onStop?: () => void;
  children: ReactNode;
}

/** A dialog around a form. It is open while it is mounted. */
export function FormModal(props: FormModalProps) {
  const { title, size, submitLabel, isDirty, isPending, onSubmit, onClose, children } = props;
  const confirmDiscard = useConfirmDiscard();
  const dialogProps = useDialogProps();

  function requestClose() {
    if (isPending) return;
    if (isDirty) confirmDiscard(onClose);
    else onClose();
  }

  return (
    <Modal {...dialogProps} title={title} size={size} onClose={requestClose}>
      {(isDirty || isPending) && <UnsavedChangesGuard />}
      <form onSubmit={onSubmit} noValidate>
        <Stack>
          {children}
          <FormActions
            submitLabel={submitLabel}
            isPending={isPending}
            error={props.error}
            progress={props.progress}
            onCancel={requestClose}
            onStop={props.onStop}
          />
        </Stack>
      </form>
    </Modal>
  );
}
