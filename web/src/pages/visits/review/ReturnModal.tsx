import { Textarea } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { MAX_TEXT_LENGTH } from '@shelfroute/core/records/fields';
import type { Visit } from '@shelfroute/core/records/visit';
import { useTranslation } from 'react-i18next';

import { FormModal } from '../../../components/FormModal';

interface ReturnModalProps {
  visit: Visit;
  isPending: boolean;
  onSubmit: (comment: string) => void;
  onClose: () => void;
}

export function ReturnModal({ visit, isPending, onSubmit, onClose }: ReturnModalProps) {
  const { t } = useTranslation('visits');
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
      isPending={isPending}
      onSubmit={form.onSubmit(({ comment }) => onSubmit(comment))}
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
