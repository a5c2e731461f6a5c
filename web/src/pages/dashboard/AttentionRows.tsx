import {
  mdiAlertOutline,
  mdiClipboardCheckOutline,
  mdiMapMarkerAlertOutline,
  mdiMapOutline,
  mdiStorefrontPlusOutline,
} from '@mdi/js';
import { MAX_VISIT_DISTANCE_M } from '@shelfroute/core/geo';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { indexPossibleDuplicates } from '../../directories/duplicateIndex';
import { useOutlets } from '../../directories/useOutlets';
import { useFormatters } from '../../hooks/useFormatters';
import type { AttentionCounts } from './fetchAttentionCounts';
import { LinkRow } from './LinkRow';
import { createLink } from './recordLinks';

/** A component of its own, so that outlets are read only when one of them is pending. */
function DuplicateSummary({ region }: { region: string | null }) {
  const { t } = useTranslation('dashboard');
  const outlets = useOutlets().data;
  const count = useMemo(() => {
    const duplicatesById = indexPossibleDuplicates(outlets ?? []);
    return outlets?.filter(
      (outlet) => duplicatesById.has(outlet.id) && (!region || outlet.region === region),
    ).length;
  }, [outlets, region]);
  return count ? t('attention.duplicates', { count }) : t('attention.fromCensus');
}

export function AttentionRows({
  counts,
  region,
}: {
  counts: AttentionCounts;
  region: string | null;
}) {
  const { t } = useTranslation('dashboard');
  const { formatDate, formatDistance } = useFormatters();
  const { reviewCount, oldestReceivedAt, farCount, pendingOutletCount, unassignedOutletCount } =
    counts;
  const { failedOrderCount, failedVisitCount } = counts;

  return (
    <>
      {reviewCount > 0 && (
        <LinkRow
          to={createLink('/visits', { queue: 'review', region })}
          icon={mdiClipboardCheckOutline}
          tone="primary"
          title={t('attention.review', { count: reviewCount })}
          detail={
            oldestReceivedAt &&
            t('attention.oldest', { date: formatDate(oldestReceivedAt, 'withWeekday') })
          }
        />
      )}
      {farCount > 0 && (
        <LinkRow
          to={createLink('/visits', { queue: 'review', flag: 'far_from_outlet', region })}
          icon={mdiMapMarkerAlertOutline}
          tone="warning"
          title={t('attention.far', { count: farCount })}
          detail={t('attention.farDetail', { distance: formatDistance(MAX_VISIT_DISTANCE_M) })}
        />
      )}
      {pendingOutletCount > 0 && (
        <LinkRow
          to={createLink('/outlets', { status: 'pending', region })}
          icon={mdiStorefrontPlusOutline}
          tone="review"
          title={t('attention.pending', { count: pendingOutletCount })}
          detail={<DuplicateSummary region={region} />}
        />
      )}
      {failedOrderCount + failedVisitCount > 0 && (
        <LinkRow
          to="/integration"
          icon={mdiAlertOutline}
          tone="error"
          title={
            failedOrderCount > 0
              ? t('attention.failedOrders', { count: failedOrderCount })
              : t('attention.failedVisits', { count: failedVisitCount })
          }
          detail={t('attention.failedDetail')}
        />
      )}
      {unassignedOutletCount > 0 && (
        <LinkRow
          to={createLink('/outlets', { region: UNASSIGNED_REGION })}
          icon={mdiMapOutline}
          tone="muted"
          title={t('attention.unassigned', { count: unassignedOutletCount })}
          detail={t('attention.unassignedDetail')}
        />
      )}
    </>
  );
}
