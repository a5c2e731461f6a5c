import type { Outlet } from '@shelfroute/core/records/outlet';
import { colors } from '@shelfroute/core/theme';
import type { FeatureCollection } from 'geojson';
import { type AddLayerObject, Popup } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useGeoJsonLayers } from '../../components/map/useGeoJsonLayers';
import { useMap } from '../../components/map/useMap';

const LAYER_ID = 'outlets';
const LAYERS: AddLayerObject[] = [
  {
    id: LAYER_ID,
    type: 'circle',
    source: LAYER_ID,
    paint: {
      'circle-color': ['match', ['get', 'status'], 'pending', colors.review, colors.primary],
      'circle-radius': ['interpolate', ['linear'], ['zoom'], 9, 3, 15, 8],
      'circle-stroke-color': colors.surface,
      'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 9, 0.5, 15, 2],
    },
  },
];

function toFeatureCollection(outlets: Outlet[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: outlets.flatMap(({ id, name, status, lat, lon }) =>
      lat === null || lon === null
        ? []
        : {
            type: 'Feature',
            properties: { id, name, status },
            geometry: { type: 'Point', coordinates: [lon, lat] },
          },
    ),
  };
}

interface OutletPointsProps {
  outlets: Outlet[];
  onSelect?: (outletId: string) => void;
}

/** Draws outlets as one map layer, which unlike markers stays quick at 20,000. Hover shows the name. */
export function OutletPoints({ outlets, onSelect }: OutletPointsProps) {
  const map = useMap();
  const features = useMemo(() => toFeatureCollection(outlets), [outlets]);
  useGeoJsonLayers(LAYER_ID, features, LAYERS);
  const selectOutlet = useEffectEvent((outletId: string) => onSelect?.(outletId));

  useEffect(() => {
    const popup = new Popup({ closeButton: false, offset: 12 });
    const subscriptions = [
      map.on('click', LAYER_ID, (event) =>
        selectOutlet(String(event.features?.[0]?.properties.id)),
      ),
      map.on('mousemove', LAYER_ID, (event) => {
        map.getCanvas().style.cursor = 'pointer';
        popup
          .setLngLat(event.lngLat)
          .setText(String(event.features?.[0]?.properties.name))
          .addTo(map);
      }),
      map.on('mouseleave', LAYER_ID, () => {
        map.getCanvas().style.cursor = '';
        popup.remove();
      }),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.unsubscribe();
      popup.remove();
    };
  }, [map]);

  return null;
}
