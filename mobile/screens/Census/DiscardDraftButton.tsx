import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/base/Dialog';
import { IconButton } from '../../components/base/IconButton';
import { useSnackbar } from '../../components/base/Snackbar';
import { useCensusDraftEditor } from '../../hooks/useCensusDraft';

export function DiscardDraftButton() {
  const { t } = useTranslation('census');
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const { discardDraft } = useCensusDraftEditor();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    discardDraft().catch(showError);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={t('discard.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.keep')}
        onConfirm={handleConfirm}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
