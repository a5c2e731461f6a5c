import { type Coordinates, getDistanceM, toCoordinates } from './geo';
import type { Task } from './records/task';

type OutletPosition = Pick<Task, 'outlet_lat' | 'outlet_lon'>;

export function isTaskDone({ status }: Pick<Task, 'status'>): boolean {
  return status === 'submitted' || status === 'approved';
}

export function getOutletCoordinates(record: OutletPosition): Coordinates | null {
  return toCoordinates(record.outlet_lat, record.outlet_lon);
}

/** Returns null when `position` or the outlet's coordinates are unknown. */
export function getOutletDistanceM(position: Coordinates | null, record: OutletPosition) {
  const outlet = getOutletCoordinates(record);
  return position && outlet && getDistanceM(position, outlet);
}

/** Returns the straight-line length of the route from `origin` through the unfinished `tasks`. */
export function getRemainingDistanceM(
  origin: Coordinates,
  tasks: readonly (OutletPosition & Pick<Task, 'status'>)[],
): number {
  return tasks
    .flatMap((task) => (isTaskDone(task) ? [] : (getOutletCoordinates(task) ?? [])))
    .reduce(
      (totalM, stop, index, stops) => totalM + getDistanceM(stops[index - 1] ?? origin, stop),
      0,
    );
}
