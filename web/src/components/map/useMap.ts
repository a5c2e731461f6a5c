import type { MapLibreMap } from 'maplibre-gl';
import { createContext, use } from 'react';

export const MapContext = createContext<MapLibreMap | null>(null);

/** Returns the map of the enclosing `BaseMap`, with its style loaded. */
export function useMap(): MapLibreMap {
  const map = use(MapContext);
  if (!map) throw new Error('useMap must be called inside BaseMap');
  return map;
}
