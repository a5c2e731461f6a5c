import { type DayRange, getMonth, getPreviousRange } from '@shelfroute/core/days';
import { type StatisticsSummary, summariseStatistics } from '@shelfroute/core/statistics';
import { where } from 'firebase/firestore';

import { fetchRecords, queryOrganisation, type ReadContext, whereIfSet } from './queries';

export interface StatisticsFilter {
  range: DayRange;
  region?: string | null;
  workerId?: string | null;
}

/** Returns the dashboard figures for `filter.range` and for the period of equal length before it. */
export async function fetchStatistics(
  context: ReadContext,
  { range, region, workerId }: StatisticsFilter,
): Promise<{ current: StatisticsSummary; previous: StatisticsSummary }> {
  const previousRange = getPreviousRange(range);
  const monthlyStats = await fetchRecords(
    queryOrganisation(
      context,
      'workerStats',
      ...whereIfSet('region', context.user.region ?? region),
      ...whereIfSet('worker_id', workerId),
      where('month', '>=', getMonth(previousRange.from)),
      where('month', '<=', getMonth(range.to)),
    ),
  );
  return {
    current: summariseStatistics(monthlyStats, range),
    previous: summariseStatistics(monthlyStats, previousRange),
  };
}
