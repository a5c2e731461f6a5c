import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/base/Banner';
import { Card } from '../../components/base/Card';
import { IconButton } from '../../components/base/IconButton';
import { ListRow } from '../../components/base/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermission } from '../../hooks/usePermission';
import { MAX_FIX_ACCURACY_M } from '../../services/position';
import type { PositionFix } from '../../types/position';

interface Props {
  position: PositionFix | null;
  isLocating: boolean;
  onLocate: () => void;
}

export function PositionCard({ position, isLocating, onLocate }: Props) {
  const { t } = useTranslation(['census', 'common']);
  const { formatDistance } = useFormatters();
  const { state, openSettings } = usePermission('location');

  function describePosition() {
    if (isLocating)
      return {
        tone: 'primary',
        title: t('position.locating'),
        subtitle: t('position.hint'),
      } as const;
    if (!position)
      return {
        tone: 'warning',
        title: t('position.none'),
        subtitle: t('position.noneHint'),
      } as const;
    const { accuracyM } = position;
    const isAccurate = accuracyM !== null && accuracyM <= MAX_FIX_ACCURACY_M;
    return {
      tone: isAccurate ? 'success' : 'warning',
      title: t(isAccurate ? 'position.found' : 'position.approximate'),
      subtitle:
        accuracyM === null
          ? undefined
          : t('position.accuracy', { distance: formatDistance(accuracyM) }),
    } as const;
  }

  if (state === 'denied' && !position) {
    return (
      <Banner
        tone="warning"
        icon="map-marker-off-outline"
        title={t('location.denied')}
        message={t('location.purpose')}
        action={{ label: t('common:openSettings'), onPress: openSettings }}
      />
    );
  }
  return (
    <Card isFlush>
      <ListRow
        icon="map-marker-outline"
        {...describePosition()}
        trailing={
          !isLocating && (
            <IconButton
              icon="crosshairs-gps"
              color="primary"
              label={t('position.update')}
              isDisabled={state === 'denied'}
              onPress={onLocate}
            />
          )
        }
      />
    </Card>
  );
}
