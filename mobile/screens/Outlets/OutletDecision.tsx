import { StackActions, useNavigation } from '@react-navigation/native';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/base/Banner';
import { useOutlet } from '../../hooks/useOutlets';

function MergeNotice({ survivorId }: { survivorId: string }) {
  const { t } = useTranslation('outlets');
  const navigation = useNavigation();
  const { data: survivor } = useOutlet(survivorId);
  const openSurvivor = () =>
    navigation.dispatch(StackActions.replace('OutletHistory', { outletId: survivorId }));

  return (
    <Banner
      tone="muted"
      icon="call-merge"
      title={t('decision.merged')}
      message={
        survivor ? t('decision.mergedInto', { name: survivor.name }) : t('decision.mergedElsewhere')
      }
      action={survivor ? { label: t('decision.openSurvivor'), onPress: openSurvivor } : undefined}
    />
  );
}

/** Explains the manager's decision. Renders nothing for an approved outlet that is in use. */
export function OutletDecision({ outlet }: { outlet: Outlet }) {
  const { t } = useTranslation('outlets');

  if (outlet.merged_into) return <MergeNotice survivorId={outlet.merged_into} />;
  if (outlet.status === 'rejected') {
    return (
      <Banner
        tone="error"
        icon="store-remove-outline"
        title={t('decision.rejected')}
        message={outlet.review_comment || t('decision.noComment')}
      />
    );
  }
  if (outlet.is_archived)
    return <Banner tone="muted" icon="archive-outline" message={t('decision.archived')} />;
  if (outlet.status === 'pending')
    return <Banner tone="review" icon="clock-outline" message={t('decision.pending')} />;
  return null;
}
