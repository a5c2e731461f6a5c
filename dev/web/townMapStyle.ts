import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { TOWN_COLORS, TOWN_MAP } from '../demoTown';

function buildAreaLayer(kind: 'park' | 'water'): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    source: 'town',
    filter: ['==', ['get', 'kind'], kind],
    paint: { 'fill-color': TOWN_COLORS[kind] },
  };
}

/** `width` is in pixels at zoom 14. */
function buildStreetLayer(kind: 'street' | 'main_street', width: number): LayerSpecification {
  return {
    id: kind,
    type: 'line',
    source: 'town',
    filter: ['==', ['get', 'kind'], kind],
    paint: {
      'line-color': TOWN_COLORS[kind],
      'line-width': ['interpolate', ['exponential', 2], ['zoom'], 11, width / 4, 18, width * 12],
    },
  };
}

export const townMapStyle: StyleSpecification = {
  version: 8,
  sources: { town: { type: 'geojson', data: TOWN_MAP } },
  layers: [
    { id: 'ground', type: 'background', paint: { 'background-color': TOWN_COLORS.background } },
    buildAreaLayer('park'),
    buildAreaLayer('water'),
    buildStreetLayer('street', 4),
    buildStreetLayer('main_street', 9),
  ],
};
