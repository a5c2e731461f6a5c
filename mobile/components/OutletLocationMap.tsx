import { type Coordinates, getDistanceM, MAX_VISIT_DISTANCE_M } from '@shelfroute/core/geo';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { useDependencies } from '../hooks/useDependencies';
import { useFormatters } from '../hooks/useFormatters';
import type { MapPin } from '../types/device';
import { Icon } from './base/Icon';
import { Text } from './base/Text';

const MAP_HEIGHT = 170;
/** Beyond this distance the map shows only the outlet's surroundings. */
const MAX_FRAMED_DISTANCE_M = 1500;
const FRAME_MARGIN_FACTOR = 1.3;

interface Props {
  pin: MapPin;
  position: Coordinates | null;
}

/** One outlet, the circle within which a visit is not flagged, and the user's position. */
export function OutletLocationMap({ pin, position }: Props) {
  const { t } = useTranslation('media');
  const { Map } = useDependencies();
  const { formatDistance } = useFormatters();
  const distanceM = position && getDistanceM(position, pin);

  if (!Map) {
    return (
      <View style={styles.summary}>
        <Icon name="map-marker-distance" size="xl" color="primary" />
        <Text variant="title" color="primary" align="center">
          {distanceM === null
            ? t('map.unknownDistance')
            : t('map.distance', { distance: formatDistance(distanceM) })}
        </Text>
        <Text color="primary" align="center">
          {pin.address}
        </Text>
      </View>
    );
  }

  const framedDistanceM = distanceM !== null && distanceM <= MAX_FRAMED_DISTANCE_M ? distanceM : 0;
  return (
    <View style={styles.map}>
      <Map
        center={pin}
        visibleRadiusM={Math.max(MAX_VISIT_DISTANCE_M, framedDistanceM) * FRAME_MARGIN_FACTOR}
        circleRadiusM={MAX_VISIT_DISTANCE_M}
        pins={[pin]}
        position={position}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  summary: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    backgroundColor: colors.primaryTint,
  },
});
