import { addDays, countDays, type DayRange } from '@shelfroute/core/days';
import { daySchema } from '@shelfroute/core/records/fields';
import { z } from 'zod';

import { getRegionFilter } from './regionFilter';
import { useSession } from './useSession';
import { useToday } from './useToday';
import { useUrlParameters } from './useUrlParameters';

export const MAX_RANGE_DAY_COUNT = 366;
const RECENT_RANGE_DAY_COUNT = 14;

const rangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine((range) => range.from <= range.to && countDays(range) <= MAX_RANGE_DAY_COUNT);

export interface ScopeFilterValues {
  range: DayRange;
  /** Always null for a regional manager, whose queries are already limited to their region. */
  region: string | null;
  workerId: string | null;
}

/** Reads the `from`, `to`, `region` and `worker` URL parameters, which `ScopeFilters` writes. */
export function useScopeFilters(defaultRange: DayRange): ScopeFilterValues {
  const { user } = useSession();
  const [{ from, to, region, worker }] = useUrlParameters();
  return {
    range: rangeSchema.catch(defaultRange).parse({ from, to }),
    region: getRegionFilter(user, region),
    workerId: worker ?? null,
  };
}

/** `useScopeFilters` with a default range that ends today, which the dashboard and reports share. */
export function useRecentScopeFilters(): ScopeFilterValues {
  const today = useToday();
  return useScopeFilters({ from: addDays(today, 1 - RECENT_RANGE_DAY_COUNT), to: today });
}
