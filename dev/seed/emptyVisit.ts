import { HOUR_MS, MINUTE_MS } from '@shelfroute/core/days';
import { offsetCoordinates } from '@shelfroute/core/geo';
import type { Task } from '@shelfroute/core/records/task';
import { DEVICE_FLAGS, type ReviewFlag, type Visit } from '@shelfroute/core/records/visit';

import { buildVisit } from '../testing/builders';
import { MANAGER_LOGIN } from '../testLogins';
import type { Random } from './random';
import type { SeedContext, VisitOptions } from './types';

const FAR_DISTANCE_M = 450;

function buildPositionFields(random: Random, task: Task, flag?: ReviewFlag): Partial<Visit> {
  const outlet = { lat: task.outlet_lat ?? 0, lon: task.outlet_lon ?? 0 };
  const end = offsetCoordinates(outlet, random.nextInteger(-20, 20), random.nextInteger(-20, 20));
  const endFields = { end_lat: end.lat, end_lon: end.lon };
  if (flag === 'no_position') {
    return {
      ...endFields,
      start_lat: null,
      start_lon: null,
      start_accuracy_m: null,
      distance_to_outlet_m: null,
    };
  }
  const distanceM = flag === 'far_from_outlet' ? FAR_DISTANCE_M : random.nextInteger(5, 60);
  const start = offsetCoordinates(outlet, -0.28 * distanceM, 0.96 * distanceM);
  return {
    ...endFields,
    start_lat: start.lat,
    start_lon: start.lon,
    start_accuracy_m: flag === 'low_accuracy' ? 180 : random.nextInteger(4, 20),
    distance_to_outlet_m: distanceM,
  };
}

/** Builds a processed visit with no answers and no media. */
export function buildEmptyVisit(
  { random, now }: SeedContext,
  task: Task,
  options: VisitOptions,
): Visit {
  const { startedAt, reviewStatus, flag, notPossibleReason } = options;
  const finishedAt = startedAt + (notPossibleReason ? 2 : random.nextInteger(12, 35)) * MINUTE_MS;
  const isReviewed = reviewStatus !== 'submitted';
  return buildVisit({
    id: task.origin === 'unplanned' ? task.id : `${task.id}-visit`,
    org_id: task.org_id,
    region: task.region,
    task_id: task.id,
    owner_id: task.assignee_id,
    owner_name: task.assignee_name,
    device_id: `phone-${task.assignee_id}`,
    outlet_id: task.outlet_id,
    outlet_name: task.outlet_name,
    outlet_lat: task.outlet_lat,
    outlet_lon: task.outlet_lon,
    steps: task.steps,
    template_id: task.template_id,
    template_version: task.template_version,
    started_at: startedAt,
    finished_at: finishedAt,
    sent_at: finishedAt,
    received_at: finishedAt + (flag === 'device_clock_wrong' ? HOUR_MS : 2000),
    ...buildPositionFields(random, task, flag),
    outcome: notPossibleReason ? 'not_possible' : 'completed',
    not_possible_reason: notPossibleReason ?? null,
    device_flags: DEVICE_FLAGS.filter((deviceFlag) => deviceFlag === flag),
    review_flags: flag ? [flag] : [],
    is_flagged: flag !== undefined,
    review_status: reviewStatus,
    review_comment: options.reviewComment ?? null,
    reviewed_by: isReviewed ? MANAGER_LOGIN.id : null,
    reviewed_at: isReviewed ? Math.min(now, finishedAt + 2 * HOUR_MS) : null,
    export_status: reviewStatus === 'approved' ? 'pending' : null,
  });
}
