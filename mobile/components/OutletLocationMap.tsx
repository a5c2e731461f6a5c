import { type Coordinates, getDistanceM, MAX_VISIT_DISTANCE_M } from '@shelfroute/core/geo';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../hooks/useDependencies';
import type { MapPin } from '../types/device';

const MAP_HEIGHT = 170;
/** Beyond this distance the map shows only the outlet's surroundings. */
const MAX_FRAMED_DISTANCE_M = 1500;
const FRAME_MARGIN_FACTOR = 1.3;

interface Props {
  pin: MapPin;
  position: Coordinates | null;
}

/** One outlet, the circle within which a visit is not flagged, and the user's position, if there is a map. */
export function OutletLocationMap({ pin, position }: Props) {
  const { Map } = useDependencies();
  const distanceM = position && getDistanceM(position, pin);

  if (!Map) return null;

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
});
