import { useNavigation } from '@react-navigation/native';
import { type Coordinates, getDistanceM, toCoordinates } from '@shelfroute/core/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { OutletRow } from '../../components/OutletRow';
import { colors, spacing } from '../../constants/theme';
import { NEARBY_RADIUS_M } from '../../database/outlets';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapPin } from '../../types/device';
import type { NearbyOutlet } from '../../types/records';
import { OutletMap } from './OutletMap';

const VISIBLE_RADIUS_M = 400;

function toPins(outlets: NearbyOutlet[]): MapPin[] {
  return outlets.flatMap(({ id, name, address, status, lat, lon }) => {
    const coordinates = toCoordinates(lat, lon);
    const tone = status === 'pending' ? 'review' : 'primary';
    return coordinates ? [{ id, name, address, tone, ...coordinates }] : [];
  });
}

interface Props {
  position: Coordinates;
  /** Nearest first. */
  outlets: NearbyOutlet[];
}

/** Shows a card for the pressed pin, and for the nearest outlet until one is pressed. */
export function CensusMap({ position, outlets }: Props) {
  const { t } = useTranslation(['census', 'task']);
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const hasMap = Boolean(useDependencies().Map);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [center, setCenter] = useState(position);
  if (getDistanceM(center, position) > VISIBLE_RADIUS_M) setCenter(position);

  const selectedOutlet = outlets.find(({ id }) => id === selectedId) ?? outlets[0];
  const openOutlet = (outletId: string) => navigation.navigate('OutletHistory', { outletId });

  return (
    <View style={[styles.map, hasMap && styles.frame]}>
      <OutletMap
        // An interactive map reads `center` only on mount.
        key={`${center.lat} ${center.lon}`}
        center={center}
        visibleRadiusM={VISIBLE_RADIUS_M}
        position={position}
        pins={toPins(outlets)}
        selectedPinId={hasMap ? selectedOutlet?.id : null}
        onPinPress={hasMap ? setSelectedId : openOutlet}
        style={styles.map}
      />
      {hasMap && (
        <Card isFlush style={styles.card}>
          {selectedOutlet ? (
            <OutletRow
              outlet={selectedOutlet}
              caption={t('task:distanceAway', {
                distance: formatDistance(selectedOutlet.distance_m),
              })}
              onPress={() => openOutlet(selectedOutlet.id)}
            />
          ) : (
            <ListRow
              icon="map-marker-outline"
              title={t('nearby.empty', { distance: formatDistance(NEARBY_RADIUS_M) })}
              subtitle={t('nearby.emptyHint')}
            />
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderTopColor: colors.border, borderTopWidth: 1 },
  map: { flex: 1 },
  // The bottom offset leaves the map's attribution visible.
  card: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.xxl },
});
