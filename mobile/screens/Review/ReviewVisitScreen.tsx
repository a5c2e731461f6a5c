import type { Visit } from '@shelfroute/core/records/visit';
import { getVisitInstant, getVisitMinutes } from '@shelfroute/core/visitTime';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/base/Banner';
import { Header } from '../../components/base/Header';
import { StatusLabel } from '../../components/base/StatusLabel';
import { Text } from '../../components/base/Text';
import { VisitFacts } from '../../components/visitReport/VisitFacts';
import { VisitNotices } from '../../components/visitReport/VisitNotices';
import { VisitSections } from '../../components/visitReport/VisitSections';
import { useFormatters } from '../../hooks/useFormatters';
import { useReviewVisit } from '../../hooks/useReview';
import type { ScreenProps } from '../../navigation/routes';
import { ServerScreen } from './ServerScreen';

function FlagBanners({ visit }: { visit: Visit }) {
  const { t } = useTranslation('domain');
  const { formatDistance } = useFormatters();

  return visit.review_flags.map((flag) => (
    <Banner
      key={flag}
      tone="warning"
      icon="flag-outline"
      message={t(`flagExplanation.${flag}`, {
        distance: formatDistance(visit.distance_to_outlet_m ?? 0),
        received: visit.received_media_count,
        total: visit.media_ids.length,
      })}
    />
  ));
}

export function ReviewVisitScreen({ route }: ScreenProps<'ReviewVisit'>) {
  const { t } = useTranslation('review');
  const { formatDate } = useFormatters();
  const query = useReviewVisit(route.params.visitId);
  const loadedVisit = query.data?.visit;
  const header = (
    <Header
      title={loadedVisit?.outlet_name ?? t('report.title')}
      subtitle={loadedVisit && formatDate(getVisitInstant(loadedVisit), 'long')}
      trailing={loadedVisit && <StatusLabel status={loadedVisit.review_status} />}
      offlineMessage={t('offline.strip')}
    />
  );

  return (
    <ServerScreen header={header} query={query}>
      {({ visit, template, mediaItems, stockCount, order }) => (
        <>
          <VisitNotices
            visit={visit}
            status={visit.review_status}
            reviewComment={visit.review_comment}
          />
          <FlagBanners visit={visit} />
          <VisitFacts
            visit={visit}
            minutes={getVisitMinutes(visit)}
            workerName={visit.owner_name}
          />
          <VisitSections
            visit={visit}
            template={template}
            media={mediaItems}
            stockLines={stockCount?.lines ?? []}
            orderLines={order?.lines ?? []}
          />
          {visit.review_status === 'submitted' && (
            <Text variant="caption" color="muted" align="center">
              {t('report.readOnly')}
            </Text>
          )}
        </>
      )}
    </ServerScreen>
  );
}
