import { addDays } from '@shelfroute/core/days';
import { getDayCounts } from '@shelfroute/core/daySeries';
import { hasActivity } from '@shelfroute/core/figures';
import type { WorkerSummary } from '@shelfroute/core/statistics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/base/Banner';
import { Chips } from '../../components/base/Chips';
import { TabHeader } from '../../components/base/Header';
import { EmptyState } from '../../components/base/States';
import { useRegionName } from '../../hooks/useRegionName';
import { useStatistics } from '../../hooks/useReview';
import { useToday } from '../../hooks/useTasks';
import { FigureCards } from './FigureCards';
import { ServerScreen } from './ServerScreen';
import { VisitsByDay } from './VisitsByDay';
import { VisitsByWorker } from './VisitsByWorker';

const PERIODS = ['today', 'week', 'month'] as const;
type Period = (typeof PERIODS)[number];
const DAY_COUNTS: Record<Period, number> = { today: 1, week: 7, month: 30 };

export function StatisticsScreen() {
  const { t } = useTranslation(['review', 'common']);
  const today = useToday();
  const regionName = useRegionName();
  const [period, setPeriod] = useState<Period>('week');
  const [worker, setWorker] = useState<WorkerSummary | null>(null);
  const range = { from: addDays(today, 1 - DAY_COUNTS[period]), to: today };
  const query = useStatistics({ range, workerId: worker?.worker_id });

  const header = (
    <TabHeader
      title={t('common:tabs.Statistics')}
      subtitle={regionName}
      offlineMessage={t('offline.strip')}
    />
  );
  const filters = (
    <>
      <Chips
        label={t('period.label')}
        options={PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {worker && (
        <Banner
          icon="account-outline"
          message={worker.worker_name}
          action={{ label: t('statistics.allWorkers'), onPress: () => setWorker(null) }}
        />
      )}
    </>
  );

  return (
    // `key` returns the screen to its top when a worker is chosen.
    <ServerScreen key={worker?.worker_id} header={header} filters={filters} query={query}>
      {({ current, previous }) =>
        hasActivity(current.totals) ? (
          <>
            <FigureCards current={current.totals} previous={previous.totals} />
            {period !== 'today' && <VisitsByDay dayCounts={getDayCounts(current.days, today)} />}
            {!worker && <VisitsByWorker workers={current.workers} onSelect={setWorker} />}
          </>
        ) : (
          <EmptyState
            icon="chart-bar"
            title={t('statistics.empty')}
            message={t('statistics.emptyHint')}
          />
        )
      }
    </ServerScreen>
  );
}
