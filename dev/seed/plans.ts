import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Plan } from '@shelfroute/core/records/plan';
import { TASK_STEPS } from '@shelfroute/core/records/task';
import type { User } from '@shelfroute/core/records/user';

import { FRIDGE_CHECK, SHELF_AUDIT } from './templates';

export interface Territory {
  worker: User;
  outlets: Outlet[];
}

const OUTLET_COUNT_PER_PLAN = 2;

export const FULL_VISIT = {
  steps: [...TASK_STEPS],
  template_id: SHELF_AUDIT.template_id,
  instructions: 'Put the juice range at eye level and photograph the whole shelf.',
} satisfies Partial<Plan>;
const ORDER_VISIT = {
  steps: ['stock', 'order'],
  template_id: null,
  instructions: '',
} satisfies Partial<Plan>;
const FRIDGE_VISIT = {
  steps: ['questionnaire', 'media'],
  template_id: FRIDGE_CHECK.template_id,
  instructions: 'Read the thermometer inside the fridge, not the display.',
} satisfies Partial<Plan>;

/** Every weekday has at least one schedule. */
const SCHEDULES = [
  { ...FULL_VISIT, weekdays: [1, 3, 5], time_from: '09:00', time_to: '12:00' },
  { ...FULL_VISIT, weekdays: [2, 4, 6], time_from: '09:30', time_to: '12:30' },
  { ...ORDER_VISIT, weekdays: [1, 2, 4, 5], time_from: '13:00', time_to: '16:00' },
  { ...FRIDGE_VISIT, weekdays: [3, 7], time_from: '14:00', time_to: '19:00' },
  { ...ORDER_VISIT, weekdays: [2], time_from: '16:00', time_to: '18:00', interval_weeks: 2 },
  { ...FRIDGE_VISIT, weekdays: [5], time_from: '16:00', time_to: '18:00', is_paused: true },
];

/** The number of outlets at the start of a worker's territory that the plans cover. */
export const PLANNED_OUTLET_COUNT = SCHEDULES.length * OUTLET_COUNT_PER_PLAN;

export function buildPlans({ worker, outlets }: Territory, startDay: string): Plan[] {
  return SCHEDULES.map((schedule, index) => ({
    id: `demo-plan-${worker.id}-${index}`,
    org_id: worker.org_id,
    region: worker.region ?? '',
    assignee_id: worker.id,
    outlet_ids: outlets
      .slice(index * OUTLET_COUNT_PER_PLAN, (index + 1) * OUTLET_COUNT_PER_PLAN)
      .map(({ id }) => id),
    start_day: startDay,
    interval_weeks: 1,
    is_paused: false,
    created_at: Date.parse(startDay),
    ...schedule,
  }));
}
