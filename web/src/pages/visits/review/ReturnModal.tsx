import { Textarea } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { reviewVisitContract } from '@shelfroute/core/callables/visits';
import { MAX_TEXT_LENGTH } from '@shelfroute/core/records/fields';
import type { Visit } from '@shelfroute/core/records/visit';
import { useTranslation } from 'react-i18next';

import { FormModal } from '../../../components/FormModal';
import { useCallable } from '../../../hooks/useCallable';

interface ReturnModalProps {
  visit: Visit;
  onReturned: () => void;
  onClose: () => void;
}

export function ReturnModal({ visit, onReturned, onClose }: ReturnModalProps) {
  const { t } = useTranslation('visits');
  const returnVisit = useCallable(reviewVisitContract, {
    isErrorInline: true,
    successMessage: t('review.returned', { outlet: visit.outlet_name }),
    onSuccess: onReturned,
  });
  const form = useForm({
    initialValues: { comment: '' },
    validate: { comment: isNotEmpty(t('return.required')) },
  });

  return (
    <FormModal
      title={t('return.title', { outlet: visit.outlet_name })}
      size={520}
      submitLabel={t('return.submit')}
      isDirty={form.isDirty()}
      isPending={returnVisit.isPending}
      error={returnVisit.error}
      onSubmit={form.onSubmit(({ comment }) =>
        returnVisit.mutate({ visit_id: visit.id, decision: 'returned', comment }),
      )}
      onClose={onClose}
    >
      <Textarea
        label={t('return.comment')}
        description={t('return.hint', { worker: visit.owner_name })}
        data-autofocus
        autosize
        minRows={4}
        maxRows={10}
        maxLength={MAX_TEXT_LENGTH}
        {...form.getInputProps('comment')}
      />
    </FormModal>
  );
}
