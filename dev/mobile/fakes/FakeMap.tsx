import { type Coordinates, offsetCoordinates } from '@shelfroute/core/geo';
import { colors, tones } from '@shelfroute/core/theme';
import type { MapProps } from '@shelfroute/mobile/types/device';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOWN_COLORS, TOWN_MAP, type TownFeature } from '../../demoTown';
import { DEFAULT_POSITION, updatePreviewState } from '../preview/previewState';

const PIN_PATH =
  'M0 0S-13-14-13-24a13 13 0 0 1 26 0C13-14 0 0 0 0zm0-28.5a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9z';
const STREET_WIDTHS_PX: Record<string, number> = { street: 3.5, main_street: 8 };

/** Returns a function from coordinates to pixels, with `center` at the origin. */
function createProjection(center: Coordinates, pixelsPerMetre: number) {
  const unit = offsetCoordinates(center, 1 / pixelsPerMetre, 1 / pixelsPerMetre);
  return ({ lat, lon }: Coordinates) =>
    `${(lon - center.lon) / (unit.lon - center.lon)},${(center.lat - lat) / (unit.lat - center.lat)}`;
}

function TownShape(props: { feature: TownFeature; project: (point: Coordinates) => string }) {
  const { geometry, properties } = props.feature;
  const positions =
    geometry.type === 'Polygon' ? geometry.coordinates.flat() : geometry.coordinates;
  const points = positions.map(([lon, lat]) => props.project({ lat, lon })).join(' ');
  const color = TOWN_COLORS[properties.kind];
  return geometry.type === 'Polygon' ? (
    <polygon points={points} fill={color} />
  ) : (
    <polyline points={points} stroke={color} strokeWidth={STREET_WIDTHS_PX[properties.kind]} />
  );
}

/** A street map of the demo town. A double click on a pin moves the simulated phone there. */
export function FakeMap(props: MapProps) {
  const { center, visibleRadiusM, pins, position, circleRadiusM, selectedPinId, onPinPress } =
    props;
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const pixelsPerMetre = Math.max(1, Math.min(width, height)) / (2 * visibleRadiusM);
  const project = createProjection(center, pixelsPerMetre);

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <svg width={width} height={height}>
        <g transform={`translate(${width / 2},${height / 2})`}>
          {TOWN_MAP.features.map((feature, index) => (
            <TownShape key={index} feature={feature} project={project} />
          ))}
          {circleRadiusM !== undefined && (
            <circle r={circleRadiusM * pixelsPerMetre} fill={colors.primary} opacity={0.12} />
          )}
          {position && (
            <g transform={`translate(${project(position)})`} fill={colors.primary}>
              <circle r={16} opacity={0.2} />
              <circle r={7} stroke={colors.surface} strokeWidth={2.5} />
            </g>
          )}
          {pins.map(({ id, name, lat, lon, tone = 'primary' }) => (
            <g
              key={id}
              role={onPinPress ? 'button' : 'img'}
              aria-label={name}
              transform={`translate(${project({ lat, lon })})`}
              onClick={() => onPinPress?.(id)}
              onDoubleClick={() =>
                updatePreviewState({ position: { ...DEFAULT_POSITION, lat, lon } })
              }
            >
              <circle cy={-24} r={6} fill={colors.surface} />
              <path
                d={PIN_PATH}
                fill={id === selectedPinId ? colors.warning : tones[tone].color}
                fillRule="evenodd"
                stroke={colors.surface}
                strokeWidth={1.5}
              />
            </g>
          ))}
        </g>
      </svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: TOWN_COLORS.background,
  },
});
