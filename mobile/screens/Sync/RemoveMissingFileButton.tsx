import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { ConfirmDialog } from '../../components/base/Dialog';
import { useSnackbar } from '../../components/base/Snackbar';
import { spacing } from '../../constants/theme';
import { useRemoveMissingFile } from '../../hooks/useSync';

export function RemoveMissingFileButton({ mediaId }: { mediaId: string }) {
  const { t } = useTranslation('sync');
  const { showError } = useSnackbar();
  const removal = useRemoveMissingFile();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    removal.mutate(mediaId, { onError: showError });
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('missingFile.action')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('missingFile.title')}
        message={t('missingFile.message')}
        confirmLabel={t('missingFile.action')}
        onConfirm={handleConfirm}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
