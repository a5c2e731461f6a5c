import { getOutletDistanceM } from '@shelfroute/core/dayProgress';
import { toCoordinates } from '@shelfroute/core/geo';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/base/Header';
import { preventLineBreaks } from '../../components/base/preventLineBreaks';
import { Label } from '../../components/base/StatusLabel';
import { useElapsedText } from '../../hooks/useElapsedText';
import { useFormatters } from '../../hooks/useFormatters';
import type { LocalVisit } from '../../types/records';

export function VisitHeader({ visit }: { visit: LocalVisit }) {
  const { t } = useTranslation('visit');
  const { formatTime, formatDistance } = useFormatters();
  const elapsed = useElapsedText(visit.started_at);
  const distanceM = getOutletDistanceM(toCoordinates(visit.start_lat, visit.start_lon), visit);
  const details = [
    t('startedAt', { time: formatTime(visit.started_at) }),
    distanceM !== null &&
      preventLineBreaks(t('distanceFromOutlet', { distance: formatDistance(distanceM) })),
    visit.start_lat === null && t('noPosition'),
  ];

  return (
    <Header
      title={visit.outlet_name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Label tone="primary" text={elapsed} />}
    />
  );
}
