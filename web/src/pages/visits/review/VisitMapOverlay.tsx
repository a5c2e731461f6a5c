import { Box } from '@mantine/core';
import {
  type Coordinates,
  getDistanceM,
  MAX_VISIT_DISTANCE_M,
  offsetCoordinates,
} from '@shelfroute/core/geo';
import { colors, type Tone } from '@shelfroute/core/theme';
import type { Geometry } from 'geojson';
import type { AddLayerObject } from 'maplibre-gl';
import { useTranslation } from 'react-i18next';

import { MapMarker } from '../../../components/map/MapMarker';
import { useGeoJsonLayers } from '../../../components/map/useGeoJsonLayers';
import { useFormatters } from '../../../hooks/useFormatters';
import classes from './Review.module.css';

const CIRCLE_SEGMENT_COUNT = 64;
/** With a fix farther away, the circle is so small that its label would cover the outlet's pin. */
const MAX_LABELLED_DISTANCE_M = 3 * MAX_VISIT_DISTANCE_M;
const CIRCLE_LAYERS: AddLayerObject[] = [
  {
    id: 'circle-fill',
    type: 'fill',
    source: 'circle',
    paint: { 'fill-color': colors.primary, 'fill-opacity': 0.1 },
  },
  {
    id: 'circle-outline',
    type: 'line',
    source: 'circle',
    paint: { 'line-color': colors.primary, 'line-dasharray': [4, 3] },
  },
];
const DISTANCE_LAYERS: AddLayerObject[] = [
  {
    id: 'distance',
    type: 'line',
    source: 'distance',
    paint: { 'line-color': colors.warning, 'line-width': 2, 'line-dasharray': [3, 2] },
  },
];
const NO_GEOMETRY: Geometry = { type: 'GeometryCollection', geometries: [] };

const toPosition = ({ lat, lon }: Coordinates) => [lon, lat];

function buildCircle(centre: Coordinates): Geometry {
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    const northM = MAX_VISIT_DISTANCE_M * Math.sin(angle);
    return toPosition(offsetCoordinates(centre, northM, MAX_VISIT_DISTANCE_M * Math.cos(angle)));
  });
  return { type: 'Polygon', coordinates: [ring] };
}

interface VisitMapOverlayProps {
  outletName: string;
  outlet: Coordinates | null;
  start: Coordinates | null;
  finish: Coordinates | null;
}

export function VisitMapOverlay({ outletName, outlet, start, finish }: VisitMapOverlayProps) {
  const { t } = useTranslation('visits');
  const radiusLabel = useFormatters().formatDistance(MAX_VISIT_DISTANCE_M);
  useGeoJsonLayers('circle', outlet ? buildCircle(outlet) : NO_GEOMETRY, CIRCLE_LAYERS);
  useGeoJsonLayers(
    'distance',
    outlet && start
      ? { type: 'LineString', coordinates: [outlet, start].map(toPosition) }
      : NO_GEOMETRY,
    DISTANCE_LAYERS,
  );

  const isCircleLabelled = [start, finish].every(
    (fix) => !fix || !outlet || getDistanceM(outlet, fix) <= MAX_LABELLED_DISTANCE_M,
  );

  // The two fixes are often metres apart, so their labels point away from each other.
  const isStartWest = (start?.lon ?? 0) <= (finish?.lon ?? 0);
  const renderFix = (position: Coordinates, label: string, tone: Tone, isLabelLeft: boolean) => (
    <MapMarker position={position} label={label}>
      <Box c={tone} className={classes.fix} data-label-side={isLabelLeft ? 'left' : 'right'}>
        <span className={classes.mapLabel}>{label}</span>
      </Box>
    </MapMarker>
  );

  return (
    <>
      {outlet && <MapMarker position={outlet} label={outletName} />}
      {outlet && isCircleLabelled && (
        <MapMarker
          position={offsetCoordinates(outlet, MAX_VISIT_DISTANCE_M, 0)}
          label={radiusLabel}
          anchor="bottom"
        >
          <Box c="primary" mb={2} className={classes.mapLabel}>
            {radiusLabel}
          </Box>
        </MapMarker>
      )}
      {finish && renderFix(finish, t('map.finish'), 'success', !isStartWest)}
      {start && renderFix(start, t('map.start'), 'warning', isStartWest)}
    </>
  );
}
