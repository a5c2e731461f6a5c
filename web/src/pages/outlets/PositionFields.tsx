import { Group, Stack, Text, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { type Coordinates, toCoordinates } from '@shelfroute/core/geo';
import { latitudeSchema, longitudeSchema } from '@shelfroute/core/records/fields';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BaseMap } from '../../components/map/BaseMap';
import { MapMarker } from '../../components/map/MapMarker';
import { useMap } from '../../components/map/useMap';
import { isActiveOutlet } from '../../directories/useOutlets';
import { type OutletFormValues, toSaveOutletRequest } from './outletFormValues';
import { OutletPoints } from './OutletPoints';

/** About 0.1 m. */
const COORDINATE_DIGIT_COUNT = 6;
const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

function MapClickListener({ onClick }: { onClick: (position: Coordinates) => void }) {
  const map = useMap();
  const reportClick = useEffectEvent(onClick);
  useEffect(() => {
    const subscription = map.on('click', ({ lngLat }) =>
      reportClick({ lat: lngLat.lat, lon: lngLat.wrap().lng }),
    );
    return () => subscription.unsubscribe();
  }, [map]);
  return null;
}

interface PositionFieldsProps {
  form: UseFormReturnType<OutletFormValues>;
  /** Drawn for orientation, which matters most on a map with no streets. */
  outlets: Outlet[];
}

export function PositionFields({ form, outlets }: PositionFieldsProps) {
  const { t } = useTranslation('outlets');
  const { id } = form.values;
  const position = positionSchema.safeParse(toSaveOutletRequest(form.values)).data;
  const others = useMemo(
    () => outlets.filter((outlet) => isActiveOutlet(outlet) && outlet.id !== id),
    [outlets, id],
  );
  // The view follows typed coordinates, but stays still while the pin is moved by hand.
  const [viewPoints, setViewPoints] = useState(() =>
    position ? [position] : others.flatMap(({ lat, lon }) => toCoordinates(lat, lon) ?? []),
  );

  function movePin({ lat, lon }: Coordinates) {
    form.setValues({
      lat: lat.toFixed(COORDINATE_DIGIT_COUNT),
      lon: lon.toFixed(COORDINATE_DIGIT_COUNT),
    });
  }

  return (
    <Stack gap="sm">
      <Group align="flex-start" grow onBlur={() => position && setViewPoints([position])}>
        <TextInput label={t('field.lat')} {...form.getInputProps('lat')} />
        <TextInput label={t('field.lon')} {...form.getInputProps('lon')} />
      </Group>
      <BaseMap label={t('mapLabel')} points={viewPoints} flex={1} h="auto">
        <OutletPoints outlets={others} />
        <MapClickListener onClick={movePin} />
        {position && (
          <MapMarker position={position} label={t('field.position')} onDragEnd={movePin} />
        )}
      </BaseMap>
      <Text size="xs" c="dimmed">
        {t('positionHint')}
      </Text>
    </Stack>
  );
}
