import { getDistanceM } from '@shelfroute/core/geo';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { EmptyState } from '../../components/base/States';
import { Label } from '../../components/base/StatusLabel';
import { spacing } from '../../constants/theme';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapProps } from '../../types/device';

const MAX_LISTED_PIN_COUNT = 30;

function NearestPinList({ center, pins, position, selectedPinId, onPinPress }: MapProps) {
  const { t } = useTranslation('media');
  const { formatDistance } = useFormatters();
  const nearestPins = pins
    .map((pin) => ({ ...pin, distanceM: getDistanceM(position ?? center, pin) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_LISTED_PIN_COUNT);

  if (pins.length === 0) return <EmptyState icon="map-marker-outline" title={t('map.empty')} />;
  return (
    <ScrollView contentContainerStyle={styles.list}>
      <ListCard>
        {nearestPins.map(({ id, name, address, tone = 'primary', distanceM }) => (
          <ListRow
            key={id}
            icon="map-marker-outline"
            tone={id === selectedPinId ? 'warning' : tone}
            title={name}
            subtitle={address}
            trailing={position && <Label text={formatDistance(distanceM)} />}
            onPress={onPinPress && (() => onPinPress(id))}
          />
        ))}
      </ListCard>
    </ScrollView>
  );
}

/** Outlets on a map or, on a phone that has no map, as a list with addresses and distances. */
export function OutletMap({ style, ...props }: MapProps & { style?: StyleProp<ViewStyle> }) {
  const { Map } = useDependencies();
  return <View style={style}>{Map ? <Map {...props} /> : <NearestPinList {...props} />}</View>;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
