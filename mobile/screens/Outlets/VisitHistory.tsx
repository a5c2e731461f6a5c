import { useNavigation } from '@react-navigation/native';
import { DAY_MS } from '@shelfroute/core/days';
import { getOrderTotalCents } from '@shelfroute/core/money';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/base/Card';
import { ExpandableCard } from '../../components/base/ExpandableCard';
import { ListRow } from '../../components/base/ListRow';
import { SectionTitle } from '../../components/base/SectionTitle';
import { Skeleton } from '../../components/base/Skeleton';
import { ErrorState } from '../../components/base/States';
import { StatusLabel } from '../../components/base/StatusLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutletHistory } from '../../hooks/useOutlets';
import { HISTORY_PERIOD_MS } from '../../services/receiving/visitFeeds';
import type { LocalVisit } from '../../types/records';

function HistoryRow({ visit }: { visit: LocalVisit }) {
  const { t } = useTranslation(['outlets', 'domain', 'review']);
  const navigation = useNavigation();
  const { formatDateTime, formatMoney } = useFormatters();
  const steps = visit.steps.map((step) =>
    step === 'order'
      ? t('history.order', { total: formatMoney(getOrderTotalCents(visit.order_lines)) })
      : t(`domain:step.${step}`),
  );

  return (
    <ListRow
      title={formatDateTime(visit.started_at)}
      subtitle={visit.outcome === 'completed' ? steps.join(', ') : t('review:report.notPossible')}
      trailing={<StatusLabel status={visit.review?.status ?? 'submitted'} />}
      onPress={() => navigation.navigate('PastVisit', { visitId: visit.id })}
    />
  );
}

export function VisitHistory({ outletId }: { outletId: string }) {
  const { t } = useTranslation('outlets');
  const { data: visits, error, refetch } = useOutletHistory(outletId);

  function renderVisits() {
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    if (!visits) return <Skeleton rowCount={2} />;
    if (visits.length === 0) {
      return (
        <Card isFlush>
          <ListRow icon="history" title={t('history.empty')} subtitle={t('history.emptyHint')} />
        </Card>
      );
    }
    return (
      <ExpandableCard
        items={visits}
        renderRow={(visit) => <HistoryRow key={visit.id} visit={visit} />}
      />
    );
  }

  return (
    <>
      <SectionTitle>{t('history.title', { days: HISTORY_PERIOD_MS / DAY_MS })}</SectionTitle>
      {renderVisits()}
    </>
  );
}
