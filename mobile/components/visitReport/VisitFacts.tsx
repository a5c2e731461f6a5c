import { getOutletDistanceM } from '@shelfroute/core/dayProgress';
import { toCoordinates } from '@shelfroute/core/geo';
import type { Visit } from '@shelfroute/core/records/visit';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { ListCard } from '../base/Card';
import { DetailRow } from '../base/DetailRow';

interface Props {
  visit: Pick<Visit, 'started_at' | 'start_lat' | 'start_lon' | 'outlet_lat' | 'outlet_lon'>;
  /** Null when the device clock was wrong, which hides the start time too. */
  minutes: number | null;
  workerName?: string;
}

export function VisitFacts({ visit, minutes, workerName }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const { formatDateTime, formatDistance } = useFormatters();
  const distanceM = getOutletDistanceM(toCoordinates(visit.start_lat, visit.start_lon), visit);

  return (
    <ListCard>
      {workerName ? <DetailRow label={t('report.worker')} value={workerName} /> : null}
      {minutes !== null && (
        <DetailRow label={t('report.started')} value={formatDateTime(visit.started_at)} />
      )}
      {minutes !== null && (
        <DetailRow label={t('report.length')} value={t('common:duration.minutes', { minutes })} />
      )}
      <DetailRow
        label={t('report.distance')}
        value={distanceM === null ? t('report.unknown') : formatDistance(distanceM)}
        isMuted={distanceM === null}
      />
    </ListCard>
  );
}
