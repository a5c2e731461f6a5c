import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/base/Banner';
import { useSnackbar } from '../../components/base/Snackbar';
import type { SyncEntry } from '../../database/syncGroups';
import { useDismissBlockedItems } from '../../hooks/useSync';

/** Says what to do about refused items. Renders nothing once they are all dismissed. */
export function RefusalNotice({ unsentEntries }: { unsentEntries: SyncEntry[] }) {
  const { t } = useTranslation('sync');
  const { showError } = useSnackbar();
  const dismissal = useDismissBlockedItems();
  if (!unsentEntries.some((entry) => entry.is_blocked && !entry.is_dismissed)) return null;

  return (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      title={t('refusal.title')}
      message={t('refusal.message')}
      action={{
        label: t('refusal.dismiss'),
        onPress: () => dismissal.mutate(undefined, { onError: showError }),
      }}
    />
  );
}
