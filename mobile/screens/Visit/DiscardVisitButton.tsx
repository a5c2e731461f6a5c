import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { ConfirmDialog } from '../../components/base/Dialog';
import { useSnackbar } from '../../components/base/Snackbar';
import { useDiscardVisit } from '../../hooks/useVisits';

interface Props {
  visitId: string;
  isDisabled: boolean;
}

export function DiscardVisitButton({ visitId, isDisabled }: Props) {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const { showError, showMessage } = useSnackbar();
  const discard = useDiscardVisit(visitId);
  const [isConfirming, setIsConfirming] = useState(false);

  // The callbacks of `mutate` would not run, because this unmounts once the visit is deleted.
  async function handleConfirm() {
    try {
      await discard.mutateAsync();
      showMessage('visit:discard.done');
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    } catch (error) {
      setIsConfirming(false);
      showError(error);
    }
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={t('discard.action')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isLoading={discard.isPending}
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
