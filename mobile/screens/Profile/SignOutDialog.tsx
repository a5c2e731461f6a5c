import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/base/Banner';
import { ConfirmDialog } from '../../components/base/Dialog';
import { useSignOutAndRemovePin } from '../../hooks/useSignOutAndRemovePin';
import { useUnsentWork } from '../../hooks/useSync';
import { isWorkSent } from '../../services/session/userData';

export function SignOutDialog(props: { isVisible: boolean; onDismiss: () => void }) {
  const { t } = useTranslation(['profile', 'census']);
  const signOut = useSignOutAndRemovePin();
  const { data: unsentWork } = useUnsentWork();
  if (!unsentWork) return null;

  const { itemCount, openVisitCount, hasCensusDraft } = unsentWork;
  const hasUnsentWork = !isWorkSent(unsentWork);
  return (
    <ConfirmDialog
      {...props}
      title={t(hasUnsentWork ? 'signOut.unsentTitle' : 'signOut.title')}
      message={t(hasUnsentWork ? 'signOut.unsentMessage' : 'signOut.message')}
      confirmLabel={t(hasUnsentWork ? 'signOut.confirmUnsent' : 'signOut.action')}
      cancelLabel={t('signOut.stay')}
      isDestructive={hasUnsentWork}
      isLoading={signOut.isPending}
      onConfirm={signOut.mutate}
    >
      {itemCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('signOut.unsentItems', { count: itemCount })}
        />
      )}
      {openVisitCount > 0 && (
        <Banner
          tone="warning"
          icon="clipboard-clock-outline"
          message={t('signOut.openVisits', { count: openVisitCount })}
        />
      )}
      {hasCensusDraft && (
        <Banner tone="warning" icon="store-plus-outline" message={t('census:unsavedDraft')} />
      )}
    </ConfirmDialog>
  );
}
