import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/base/Dialog';
import { IconButton } from '../../components/base/IconButton';
import { useSnackbar } from '../../components/base/Snackbar';
import { useVisitEditor } from '../../hooks/useVisitEditor';
import type { ViewableMedia } from '../../types/media';

interface Props {
  visitId: string;
  item: ViewableMedia;
  onDeleted: (mediaId: string) => void;
}

export function DeleteMediaButton({ visitId, item, onDeleted }: Props) {
  const { t } = useTranslation(['media', 'common']);
  const { showError } = useSnackbar();
  const { deleteMedia } = useVisitEditor(visitId);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteMedia,
    onSuccess: (_, mediaId) => onDeleted(mediaId),
    onError: showError,
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('common:delete')}
        color="inverse"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(`confirmDelete.${item.kind}`)}
        message={t('confirmDelete.message')}
        confirmLabel={t('common:delete')}
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(item.id)}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
