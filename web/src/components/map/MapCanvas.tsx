import 'maplibre-gl/dist/maplibre-gl.css';

import type { Coordinates } from '@shelfroute/core/geo';
import {
  LngLatBounds,
  MapLibreMap,
  NavigationControl,
  ScaleControl,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { type ReactNode, Suspense, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../hooks/useDependencies';
import classes from './Map.module.css';
import { MapUnavailable } from './MapUnavailable';
import { MapContext } from './useMap';

setWorkerUrl(workerUrl);

/** Draws nothing, so the frame's background shows. */
const PLAIN_STYLE: StyleSpecification = { version: 8, sources: {}, layers: [] };
/** The side padding leaves room for the label of a marker. */
const FIT_OPTIONS = {
  padding: { top: 32, bottom: 32, left: 80, right: 80 },
  maxZoom: 16,
  animate: false,
};

export interface MapCanvasProps {
  /** The accessible name. */
  label: string;
  /** The view is fitted to these whenever their bounding box or the map's size changes. */
  points: readonly Coordinates[];
  children?: ReactNode;
}

export function MapCanvas({ label, points, children }: MapCanvasProps) {
  const { t } = useTranslation();
  const { mapStyle } = useDependencies();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [hasError, setHasError] = useState(false);

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = new MapLibreMap({
      container: containerRef.current,
      style: mapStyle ?? PLAIN_STYLE,
      dragRotate: false,
      attributionControl: { compact: true },
      locale: {
        'Map.Title': label,
        'NavigationControl.ZoomIn': t('map.zoomIn'),
        'NavigationControl.ZoomOut': t('map.zoomOut'),
        'ScaleControl.Meters': t('map.metres'),
        'ScaleControl.Kilometers': t('map.kilometres'),
      },
    });
    newMap.addControl(new NavigationControl({ showCompass: false }));
    newMap.addControl(new ScaleControl());
    // An error after the style has loaded concerns one tile, and the map remains usable.
    const styleErrors = newMap.on('error', () => setHasError(true));
    newMap.on('style.load', () => {
      styleErrors.unsubscribe();
      setMap(newMap);
    });
    return () => {
      setMap(null);
      newMap.remove();
    };
  }, [mapStyle, label, t]);

  const { west, south, east, north } = getBoundingBox(points);
  useEffect(() => {
    if (!map || west > east) return;
    const fitPoints = () =>
      map.fitBounds(new LngLatBounds([west, south, east, north]), FIT_OPTIONS);
    fitPoints();
    return map.on('resize', fitPoints).unsubscribe;
  }, [map, west, south, east, north]);

  return (
    <>
      <div ref={containerRef} className={classes.canvas} hidden={hasError} />
      {hasError && <MapUnavailable />}
      {map && (
        <MapContext value={map}>
          <Suspense>{children}</Suspense>
        </MapContext>
      )}
    </>
  );
}

/** With no points, `west` is greater than `east`. */
function getBoundingBox(points: readonly Coordinates[]) {
  return points.reduce(
    (box, { lat, lon }) => ({
      west: Math.min(box.west, lon),
      south: Math.min(box.south, lat),
      east: Math.max(box.east, lon),
      north: Math.max(box.north, lat),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );
}
