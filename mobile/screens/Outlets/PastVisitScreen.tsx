import { getDurationMinutes } from '@shelfroute/core/visitTime';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/base/Header';
import { RecordScreen } from '../../components/base/RecordScreen';
import { Screen } from '../../components/base/Screen';
import { StatusLabel } from '../../components/base/StatusLabel';
import { VisitFacts } from '../../components/visitReport/VisitFacts';
import { VisitNotices } from '../../components/visitReport/VisitNotices';
import { VisitSections } from '../../components/visitReport/VisitSections';
import { useFormatters } from '../../hooks/useFormatters';
import { useVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/routes';
import type { VisitContents } from '../../types/records';

function PastVisit({ visit, template, media }: VisitContents) {
  const { formatDate } = useFormatters();
  const { started_at, finished_at, review } = visit;
  const status = review?.status ?? 'submitted';

  return (
    <Screen
      header={
        <Header
          title={visit.outlet_name}
          subtitle={formatDate(started_at, 'long')}
          trailing={<StatusLabel status={status} />}
        />
      }
    >
      <VisitNotices visit={visit} status={status} reviewComment={review?.comment ?? null} />
      <VisitFacts
        visit={visit}
        minutes={finished_at === null ? null : getDurationMinutes(started_at, finished_at)}
      />
      <VisitSections
        visit={visit}
        template={template}
        media={media}
        stockLines={visit.stock_lines}
        orderLines={visit.order_lines}
      />
    </Screen>
  );
}

export function PastVisitScreen({ route }: ScreenProps<'PastVisit'>) {
  const { t } = useTranslation('review');

  return (
    <RecordScreen title={t('report.title')} query={useVisit(route.params.visitId)}>
      {(contents) => <PastVisit {...contents} />}
    </RecordScreen>
  );
}
