import {
  addDays,
  countDays,
  getDay,
  getIsoWeekday,
  getWeekStart,
  listDays,
  toInstant,
} from './days';
import { PLAN_HORIZON_DAY_COUNT, type PlanDetails } from './records/plan';

type PlanSchedule = Pick<
  PlanDetails,
  'weekdays' | 'interval_weeks' | 'start_day' | 'time_from' | 'time_to' | 'is_paused'
>;

export interface PlanOccurrence {
  day: string;
  due_from: number;
  due_to: number;
}

function isPlanDay({ start_day, weekdays, interval_weeks }: PlanSchedule, day: string): boolean {
  const weekIndex = Math.floor((countDays({ from: getWeekStart(start_day), to: day }) - 1) / 7);
  return (
    day >= start_day && weekdays.includes(getIsoWeekday(day)) && weekIndex % interval_weeks === 0
  );
}

/** Returns the last day for which plans have tasks at `now`. */
export function getPlanHorizonDay(now: number, timeZone: string): string {
  return addDays(getDay(now, timeZone), PLAN_HORIZON_DAY_COUNT);
}

/** Returns the due windows that have not ended, from today to the end of the planning horizon. */
export function listPlanOccurrences(
  plan: PlanSchedule,
  now: number,
  timeZone: string,
): PlanOccurrence[] {
  if (plan.is_paused) return [];
  return listDays({ from: getDay(now, timeZone), to: getPlanHorizonDay(now, timeZone) })
    .filter((day) => isPlanDay(plan, day))
    .map((day) => ({
      day,
      due_from: toInstant(day, plan.time_from, timeZone),
      due_to: toInstant(day, plan.time_to, timeZone),
    }))
    .filter((occurrence) => occurrence.due_to > now);
}
