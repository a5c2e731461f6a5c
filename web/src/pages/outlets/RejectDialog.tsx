import { Text, Textarea } from '@mantine/core';
import { reviewOutletContract } from '@shelfroute/core/callables/outlets';
import { MAX_TEXT_LENGTH } from '@shelfroute/core/records/fields';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormModal } from '../../components/FormModal';
import { useCallable } from '../../hooks/useCallable';

interface RejectDialogProps {
  outlet: Outlet;
  onClose: () => void;
  onRejected: () => void;
}

export function RejectDialog({ outlet: { id, name }, onClose, onRejected }: RejectDialogProps) {
  const { t } = useTranslation('outlets');
  const [comment, setComment] = useState('');
  const review = useCallable(reviewOutletContract, {
    isErrorInline: true,
    successMessage: t('reject.done', { name }),
    onSuccess: onRejected,
  });

  return (
    <FormModal
      title={t('reject.title')}
      submitLabel={t('reject.action')}
      isDirty={comment !== ''}
      isPending={review.isPending}
      error={review.error}
      onSubmit={(event) => {
        event.preventDefault();
        review.mutate({ outlet_id: id, decision: 'rejected', comment });
      }}
      onClose={onClose}
    >
      <Text size="sm">{t('reject.message', { name })}</Text>
      <Textarea
        label={t('field.review_comment')}
        description={t('reject.commentHint')}
        rows={3}
        maxLength={MAX_TEXT_LENGTH}
        data-autofocus
        value={comment}
        onChange={(event) => setComment(event.currentTarget.value)}
      />
    </FormModal>
  );
}
