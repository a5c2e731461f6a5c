import { Text } from '@mantine/core';
import { toCoordinates } from '@shelfroute/core/geo';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BaseMap } from '../../components/map/BaseMap';
import { OutletPoints } from './OutletPoints';

interface OutletsMapProps {
  outlets: Outlet[];
  onSelect: (outletId: string) => void;
}

export function OutletsMap({ outlets, onSelect }: OutletsMapProps) {
  const { t } = useTranslation('outlets');
  const points = useMemo(
    () => outlets.flatMap(({ lat, lon }) => toCoordinates(lat, lon) ?? []),
    [outlets],
  );
  const unlocatedCount = outlets.length - points.length;

  return (
    <>
      <BaseMap label={t('mapLabel')} points={points}>
        <OutletPoints outlets={outlets} onSelect={onSelect} />
      </BaseMap>
      {unlocatedCount > 0 && (
        <Text size="sm" c="dimmed">
          {t('unlocated', { count: unlocatedCount })}
        </Text>
      )}
    </>
  );
}
