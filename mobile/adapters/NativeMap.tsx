import { type Coordinates, offsetCoordinates } from '@shelfroute/core/geo';
import { colors, tones } from '@shelfroute/core/theme';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type Region } from 'react-native-maps';

import type { MapProps } from '../types/device';

const CIRCLE_FILL_COLOR = `${colors.primary}1F`;

function toLatLng({ lat, lon }: Coordinates) {
  return { latitude: lat, longitude: lon };
}

function getRegion(center: Coordinates, radiusM: number): Region {
  const corner = offsetCoordinates(center, radiusM, radiusM);
  return {
    ...toLatLng(center),
    latitudeDelta: 2 * (corner.lat - center.lat),
    longitudeDelta: 2 * (corner.lon - center.lon),
  };
}

export function NativeMap(props: MapProps) {
  const { center, visibleRadiusM, pins, position, circleRadiusM, selectedPinId, onPinPress } =
    props;
  const region = getRegion(center, visibleRadiusM);
  const isInteractive = onPinPress !== undefined;

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.static]}>
      <MapView
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        // An interactive map stays where the user dragged it.
        region={isInteractive ? undefined : region}
        showsUserLocation={position !== null}
        showsMyLocationButton={isInteractive}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        userInterfaceStyle="light"
      >
        {circleRadiusM !== undefined && (
          <Circle
            center={toLatLng(center)}
            radius={circleRadiusM}
            fillColor={CIRCLE_FILL_COLOR}
            strokeColor={CIRCLE_FILL_COLOR}
          />
        )}
        {pins.map((pin) => {
          const color =
            pin.id === selectedPinId ? colors.warning : tones[pin.tone ?? 'primary'].color;
          return (
            <Marker
              // Android does not redraw a marker whose colour changes.
              key={`${pin.id} ${color}`}
              coordinate={toLatLng(pin)}
              pinColor={color}
              accessibilityLabel={pin.name}
              onPress={() => onPinPress?.(pin.id)}
            />
          );
        })}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});
