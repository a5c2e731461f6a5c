import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, ErrorState, PermissionState } from '../../components/base/States';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useNearbyOutlets } from '../../hooks/useOutlets';
import { usePermission } from '../../hooks/usePermission';
import { CensusMap } from './CensusMap';

/** The map, or the reason that there is none. */
export function NearbyOutlets() {
  const { t } = useTranslation('census');
  const { state, request, openSettings } = usePermission('location');
  const position = useCurrentPosition();
  const { data: outlets = [], error, refetch } = useNearbyOutlets(position);

  function renderState() {
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    if (state === 'denied') {
      return (
        <PermissionState
          icon="map-marker-off-outline"
          title={t('location.denied')}
          message={t('location.purpose')}
          onOpenSettings={openSettings}
        />
      );
    }
    if (state === 'undetermined') {
      return (
        <EmptyState
          icon="map-marker-radius-outline"
          title={t('location.undetermined')}
          message={t('location.purpose')}
          action={{ label: t('location.allow'), onPress: () => void request() }}
        />
      );
    }
    return (
      <EmptyState
        icon="crosshairs-gps"
        title={t('position.locating')}
        message={t('position.hint')}
      />
    );
  }

  if (position && !error) return <CensusMap position={position} outlets={outlets} />;
  return <ScrollView contentContainerStyle={styles.state}>{renderState()}</ScrollView>;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
});
