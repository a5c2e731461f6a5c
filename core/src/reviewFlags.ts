import { isDeviceClockWrong } from './deviceClock';
import { getDistanceM, MAX_VISIT_DISTANCE_M, toCoordinates } from './geo';
import { idSchema } from './records/fields';
import type { Outlet } from './records/outlet';
import { type DeviceVisit, REVIEW_FLAGS, type ReviewFlag, type Visit } from './records/visit';

/** Returns whole metres, or null when the start fix or the outlet's position is unknown. */
export function getDistanceToOutletM(visit: DeviceVisit, outlet: Pick<Outlet, 'lat' | 'lon'>) {
  const start = toCoordinates(visit.start_lat, visit.start_lon);
  const position = toCoordinates(outlet.lat, outlet.lon);
  return start && position ? Math.round(getDistanceM(start, position)) : null;
}

/** Returns the flags that follow from the visit's own position and times. */
export function listEvidenceFlags(
  visit: DeviceVisit,
  distanceM: number | null,
  receivedAt: number,
): ReviewFlag[] {
  const flags: ReviewFlag[] = [...visit.device_flags];
  if (distanceM !== null && distanceM > MAX_VISIT_DISTANCE_M) flags.push('far_from_outlet');
  if (visit.start_lat === null) flags.push('no_position');
  if (isDeviceClockWrong(visit, receivedAt)) flags.push('device_clock_wrong');
  return flags;
}

/** Returns the distinct valid ids. Security rules cannot inspect the elements of `media_ids`. */
export function listMediaIds({ media_ids }: Pick<DeviceVisit, 'media_ids'>): string[] {
  return [...new Set(media_ids)].filter((id) => idSchema.safeParse(id).success);
}

/** Returns the stored flag fields, with `media_pending` set while any file is missing. */
export function getFlagFields(
  { media_ids, review_flags }: Pick<Visit, 'media_ids' | 'review_flags'>,
  receivedMediaCount: number,
) {
  const isMediaPending = receivedMediaCount < new Set(media_ids).size;
  const flags = REVIEW_FLAGS.filter((flag) =>
    flag === 'media_pending' ? isMediaPending : review_flags.includes(flag),
  );
  return {
    received_media_count: receivedMediaCount,
    review_flags: flags,
    is_flagged: flags.length > 0,
  };
}
