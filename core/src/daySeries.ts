import { getNotDoneCount, type StatisticsSummary } from './statistics';
import { colors } from './theme';

export const SERIES_NAMES = ['done', 'not_possible', 'not_done', 'to_do', 'unplanned'] as const;
export type SeriesName = (typeof SERIES_NAMES)[number];
export type DayCounts = { day: string } & Record<SeriesName, number>;

export const SERIES_COLORS: Record<SeriesName, string> = {
  done: colors.primary,
  not_possible: colors.chartNotPossible,
  not_done: colors.chartNotDone,
  to_do: colors.border,
  unplanned: colors.chartUnplanned,
};

/** Splits each day's visits by result. A task of `today` or later that is not done is still to do. */
export function getDayCounts(days: StatisticsSummary['days'], today: string): DayCounts[] {
  return days.map(({ day, totals }) => ({
    day,
    done: totals.done_count,
    not_possible: totals.not_possible_count,
    not_done: day < today ? getNotDoneCount(totals) : 0,
    to_do: day < today ? 0 : getNotDoneCount(totals),
    unplanned: totals.unplanned_count,
  }));
}
