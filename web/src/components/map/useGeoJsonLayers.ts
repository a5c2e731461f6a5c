import type { GeoJSON } from 'geojson';
import type { AddLayerObject, GeoJSONSource } from 'maplibre-gl';
import { useEffect } from 'react';

import { useMap } from './useMap';

/** Adds a GeoJSON source and the `layers` that draw it, for the map's lifetime, and updates its data. */
export function useGeoJsonLayers(
  sourceId: string,
  data: GeoJSON,
  layers: readonly AddLayerObject[],
): void {
  const map = useMap();
  useEffect(() => {
    const source = map.getSource<GeoJSONSource>(sourceId);
    if (source) {
      void source.setData(data);
      return;
    }
    map.addSource(sourceId, { type: 'geojson', data });
    for (const layer of layers) map.addLayer(layer);
  }, [map, sourceId, data, layers]);
}
