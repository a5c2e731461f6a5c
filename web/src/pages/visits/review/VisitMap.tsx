import { Text } from '@mantine/core';
import { MAX_VISIT_DISTANCE_M, offsetCoordinates, toCoordinates } from '@shelfroute/core/geo';
import type { Visit } from '@shelfroute/core/records/visit';
import { compact } from 'es-toolkit';
import { lazy } from 'react';
import { useTranslation } from 'react-i18next';

import { BaseMap } from '../../../components/map/BaseMap';
import { useFormatters } from '../../../hooks/useFormatters';

const VisitMapOverlay = lazy(async () => ({
  default: (await import('./VisitMapOverlay')).VisitMapOverlay,
}));

export function VisitMap({ visit }: { visit: Visit }) {
  const { t } = useTranslation('visits');
  const { formatDistance } = useFormatters();
  const outlet = toCoordinates(visit.outlet_lat, visit.outlet_lon);
  const start = toCoordinates(visit.start_lat, visit.start_lon);
  const finish = toCoordinates(visit.end_lat, visit.end_lon);
  const circleCorners = [MAX_VISIT_DISTANCE_M, -MAX_VISIT_DISTANCE_M].map(
    (offsetM) => outlet && offsetCoordinates(outlet, offsetM, offsetM),
  );
  const points = compact([...circleCorners, start, finish]);
  if (points.length === 0) return null;

  const { distance_to_outlet_m: distanceM, start_accuracy_m: accuracyM } = visit;
  return (
    <BaseMap label={t('map.label')} points={points}>
      <VisitMapOverlay
        outletName={visit.outlet_name}
        outlet={outlet}
        start={start}
        finish={finish}
      />
      {distanceM !== null && (
        <Text
          pos="absolute"
          left={10}
          top={10}
          px={6}
          py={2}
          bdrs="sm"
          bg="white"
          size="xs"
          fw={500}
        >
          {t('map.distance', { distance: formatDistance(distanceM) })}
          {accuracyM !== null && ` ± ${formatDistance(accuracyM)}`}
        </Text>
      )}
    </BaseMap>
  );
}
