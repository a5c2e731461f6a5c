import { FileInput, Progress, SegmentedControl } from '@mantine/core';
import { useForm } from '@mantine/form';
import { mdiPaperclip } from '@mdi/js';
import { MAX_UPLOAD_COUNT } from '@shelfroute/core/callables/integration';
import { MAX_XML_SIZE_BYTES, MAX_XML_SIZE_MB } from '@shelfroute/core/records/integration';
import { IMPORT_SUBJECTS, type ImportSubject } from '@shelfroute/core/records/integrationRun';
import { MAX_FILE_SIZE_MB } from '@shelfroute/importers/limits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormModal } from '../../components/FormModal';
import { Icon } from '../../components/Icon';
import { useDependencies } from '../../hooks/useDependencies';
import { notifySuccess } from '../../notifications';
import { uploadFiles } from './uploadFiles';
import { useRefreshOverview } from './useOverview';

const LIMITS = { xmlMb: MAX_XML_SIZE_MB, tableMb: MAX_FILE_SIZE_MB, maxCount: MAX_UPLOAD_COUNT };

export function UploadModal({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('integration');
  const { functions } = useDependencies();
  const refreshOverview = useRefreshOverview();
  const [uploadedCount, setUploadedCount] = useState(0);
  const form = useForm<{ subject: ImportSubject; files: File[] }>({
    initialValues: { subject: 'products', files: [] },
    validate: {
      files: (files) => {
        if (files.length === 0 || files.length > MAX_UPLOAD_COUNT)
          return t('upload.wrongCount', LIMITS);
        return files.some(({ size }) => size > MAX_XML_SIZE_BYTES)
          ? t('upload.tooLarge', LIMITS)
          : null;
      },
    },
  });
  const upload = useMutation({
    mutationFn: (values: typeof form.values) => uploadFiles(functions, values, setUploadedCount),
    onSuccess: () => {
      notifySuccess(t('upload.started'));
      void refreshOverview();
      onClose();
    },
  });
  const { subject, files } = form.values;

  return (
    <FormModal
      title={t('upload.open')}
      submitLabel={t('upload.submit')}
      isDirty={files.length > 0}
      isPending={upload.isPending}
      error={upload.error}
      onSubmit={form.onSubmit((values) => upload.mutate(values))}
      onClose={onClose}
    >
      <SegmentedControl
        aria-label={t('upload.subject')}
        data={IMPORT_SUBJECTS.map((value) => ({ value, label: t(`upload.${value}`) }))}
        {...form.getInputProps('subject')}
      />
      <FileInput
        label={t('upload.files')}
        description={t(`upload.hint.${subject}`, LIMITS)}
        placeholder={t('upload.choose')}
        leftSection={<Icon path={mdiPaperclip} size={18} />}
        accept={subject === 'products' ? '.csv,.xlsx,.xml' : '.csv,.xlsx'}
        multiple
        {...form.getInputProps('files')}
      />
      {upload.isPending && (
        <Progress
          aria-label={t('upload.progress')}
          value={(100 * (uploadedCount + 0.5)) / files.length}
          animated
        />
      )}
    </FormModal>
  );
}
