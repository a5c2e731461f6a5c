import type { TaskTotals } from './records/workerStats';
import { getAverageVisitMinutes, getOnTimeRate } from './statistics';
import type { Tone } from './theme';

export const FIGURE_NAMES = [
  'visits_done',
  'on_time_rate',
  'average_visit',
  'orders_total',
  'out_of_stock',
] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];
type ChangeUnit = 'percent' | 'points' | 'minutes' | 'count';

export interface FigureChange {
  /** Signed. A percentage has one decimal place; other units are whole. */
  amount: number;
  unit: ChangeUnit;
  tone: Tone;
}

export interface Figure {
  name: FigureName;
  /** The result of `getFigureValue`. */
  value: number | null;
  /** Null when there is nothing to compare. */
  change: FigureChange | null;
}

interface FigureDefinition {
  getValue: (totals: TaskTotals) => number | null;
  changeUnit: ChangeUnit;
  increaseTone: Tone;
  decreaseTone: Tone;
}

const HIGHER_IS_BETTER = { increaseTone: 'success', decreaseTone: 'error' } as const;

function roundOptional(value: number | null, scale = 1): number | null {
  return value === null ? null : Math.round(value * scale);
}

const DEFINITIONS: Record<FigureName, FigureDefinition> = {
  visits_done: {
    getValue: (totals) => totals.done_count,
    changeUnit: 'percent',
    ...HIGHER_IS_BETTER,
  },
  on_time_rate: {
    getValue: (totals) => roundOptional(getOnTimeRate(totals), 100),
    changeUnit: 'points',
    ...HIGHER_IS_BETTER,
  },
  average_visit: {
    getValue: (totals) => roundOptional(getAverageVisitMinutes(totals)),
    changeUnit: 'minutes',
    increaseTone: 'muted',
    decreaseTone: 'muted',
  },
  orders_total: {
    getValue: (totals) => totals.order_total_cents,
    changeUnit: 'percent',
    ...HIGHER_IS_BETTER,
  },
  out_of_stock: {
    getValue: (totals) => totals.out_of_stock_count,
    changeUnit: 'count',
    increaseTone: 'error',
    decreaseTone: 'success',
  },
};

/**
 * Returns an integer: a count, a percentage (`on_time_rate`), minutes (`average_visit`) or cents
 * (`orders_total`). A rate or an average over no visits is null.
 */
export function getFigureValue(name: FigureName, totals: TaskTotals): number | null {
  return DEFINITIONS[name].getValue(totals);
}

export function hasActivity(totals: TaskTotals): boolean {
  return totals.planned_count + totals.unplanned_count > 0;
}

function getChange(name: FigureName, value: number, previousValue: number): FigureChange | null {
  const { changeUnit: unit, increaseTone, decreaseTone } = DEFINITIONS[name];
  if (unit === 'percent' && previousValue === 0) return null;
  const difference = value - previousValue;
  const amount =
    unit === 'percent' ? Math.round((difference / previousValue) * 1000) / 10 : difference;
  if (amount === 0) return { amount: 0, unit, tone: 'muted' };
  return { amount, unit, tone: amount > 0 ? increaseTone : decreaseTone };
}

/** Returns the five dashboard figures of `current`, each with its change from `previous`. */
export function getFigures(current: TaskTotals, previous: TaskTotals): Figure[] {
  return FIGURE_NAMES.map((name) => {
    const value = getFigureValue(name, current);
    const previousValue = hasActivity(previous) ? getFigureValue(name, previous) : null;
    const isComparable = value !== null && previousValue !== null;
    return { name, value, change: isComparable ? getChange(name, value, previousValue) : null };
  });
}
