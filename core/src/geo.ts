export interface Coordinates {
  lat: number;
  lon: number;
}

/** A visit that starts farther than this from its outlet is flagged in review. */
export const MAX_VISIT_DISTANCE_M = 300;

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toCoordinates(lat: number | null, lon: number | null): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** Returns the haversine distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Moves `origin` by an offset in metres, on a plane approximation that holds for a few kilometres. */
export function offsetCoordinates(origin: Coordinates, northM: number, eastM: number): Coordinates {
  return {
    lat: origin.lat + northM / METRES_PER_LATITUDE_DEGREE,
    lon:
      origin.lon + eastM / (METRES_PER_LATITUDE_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}
