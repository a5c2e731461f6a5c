import { type Coordinates, offsetCoordinates } from '@shelfroute/core/geo';

/** A GeoJSON position. */
type Position = [lon: number, lat: number];
/** Metres from the town centre along the axes of the street grid. */
type GridPoint = [eastM: number, northM: number];

export interface TownFeature {
  type: 'Feature';
  properties: { kind: 'park' | 'water' | 'street' | 'main_street'; name: string };
  geometry:
    | { type: 'LineString'; coordinates: Position[] }
    | { type: 'Polygon'; coordinates: Position[][] };
}

export const TOWN_CENTRE: Coordinates = { lat: 52.52, lon: 13.405 };
export const BLOCK_SIZE_M = 200;

function appendSuffixes(names: string, suffixes: string[]): string[] {
  return names.split(' ').map((name, index) => `${name} ${suffixes[index % suffixes.length]}`);
}

/** The east-west streets, from south to north, one block apart. */
export const STREET_NAMES = appendSuffixes(
  'Meadow Orchard Willow Tannery Foundry Canal Dock Ferry Quay Bridge Mill Market Church Castle ' +
    'Railway Baker School Garden Chapel Linden Hill Beacon Forest',
  ['Road', 'Lane', 'Street', 'Street', 'Road', 'Street', 'Road', 'Lane', 'Street'],
);
const AVENUE_NAMES = appendSuffixes(
  'West Ash Birch Cedar Elm Maple Oak Pine Rowan Union Victoria Central King Queen Albert ' +
    'Station Museum Theatre College Abbey Spring Summer East',
  ['Avenue'],
);
/** The index of the street, and of the avenue, that passes through the centre. */
export const CENTRE_INDEX = (STREET_NAMES.length - 1) / 2;

const GRID_ROTATION_RAD = (12 * Math.PI) / 180;
const TOWN_RADIUS_M = (CENTRE_INDEX + 1) * BLOCK_SIZE_M;
const RIVER_HALF_WIDTH_M = 45;
const PARK_MARGIN_M = 16;
/** The south-west corner of each park, in blocks from the centre. */
const PARK_BLOCKS = [
  [1, 0],
  [-3, 2],
  [-4, 2],
  [5, 4],
  [-7, 7],
  [2, 8],
  [8, 1],
  [-8, -1],
  [-2, -7],
  [6, -8],
  [-7, -9],
] as const;

export function getGridCoordinates(eastM: number, northM: number): Coordinates {
  const sine = Math.sin(GRID_ROTATION_RAD);
  const cosine = Math.cos(GRID_ROTATION_RAD);
  const rotatedNorthM = eastM * sine + northM * cosine;
  const rotatedEastM = eastM * cosine - northM * sine;
  return offsetCoordinates(TOWN_CENTRE, rotatedNorthM, rotatedEastM);
}

function getRiverNorthM(eastM: number): number {
  return -640 + 220 * Math.sin(eastM / 520);
}

export function isInRiver(eastM: number, northM: number): boolean {
  return Math.abs(northM - getRiverNorthM(eastM)) < RIVER_HALF_WIDTH_M + 20;
}

function toPosition([eastM, northM]: GridPoint): Position {
  const { lat, lon } = getGridCoordinates(eastM, northM);
  return [lon, lat];
}

function buildArea(kind: 'park' | 'water', outline: GridPoint[]): TownFeature {
  const ring = [...outline, ...outline.slice(0, 1)].map(toPosition);
  return {
    type: 'Feature',
    properties: { kind, name: '' },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

function buildPark([column, row]: readonly [number, number]): TownFeature {
  const west = column * BLOCK_SIZE_M + PARK_MARGIN_M;
  const south = row * BLOCK_SIZE_M + PARK_MARGIN_M;
  const sizeM = BLOCK_SIZE_M - 2 * PARK_MARGIN_M;
  return buildArea('park', [
    [west, south],
    [west + sizeM, south],
    [west + sizeM, south + sizeM],
    [west, south + sizeM],
  ]);
}

function buildRiver(): TownFeature {
  const buildBank = (offsetM: number) =>
    Array.from({ length: 121 }, (_, index): GridPoint => {
      const eastM = (index / 60 - 1) * TOWN_RADIUS_M;
      return [eastM, getRiverNorthM(eastM) + offsetM];
    });
  return buildArea('water', [
    ...buildBank(-RIVER_HALF_WIDTH_M),
    ...buildBank(RIVER_HALF_WIDTH_M).reverse(),
  ]);
}

function buildStreets(
  names: string[],
  toGridPoint: (alongM: number, acrossM: number) => GridPoint,
): TownFeature[] {
  return names.map((name, index) => {
    const blockIndex = index - CENTRE_INDEX;
    const coordinates = [-TOWN_RADIUS_M, TOWN_RADIUS_M].map((alongM) =>
      toPosition(toGridPoint(alongM, blockIndex * BLOCK_SIZE_M)),
    );
    return {
      type: 'Feature',
      properties: { kind: blockIndex % 3 === 0 ? 'main_street' : 'street', name },
      geometry: { type: 'LineString', coordinates },
    };
  });
}

/** The street map as GeoJSON, in drawing order. */
export const TOWN_MAP: { type: 'FeatureCollection'; features: TownFeature[] } = {
  type: 'FeatureCollection',
  features: [
    ...PARK_BLOCKS.map(buildPark),
    buildRiver(),
    ...buildStreets(STREET_NAMES, (alongM, acrossM) => [alongM, acrossM]),
    ...buildStreets(AVENUE_NAMES, (alongM, acrossM) => [acrossM, alongM]),
  ],
};

/** Fill and line colours by feature kind. */
export const TOWN_COLORS = {
  background: '#E9EFF1',
  park: '#D5EAD5',
  water: '#C4DDF1',
  street: '#FFFFFF',
  main_street: '#FFFFFF',
};
