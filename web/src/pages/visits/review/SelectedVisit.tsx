import { mdiClipboardOffOutline } from '@mdi/js';
import type { Visit } from '@shelfroute/core/records/visit';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { ReviewSkeleton } from './ReviewSkeleton';
import { useReceivedVisits } from './useReceivedVisits';
import { VisitReview } from './VisitReview';

interface SelectedVisitProps {
  visitId: string;
  /** The queue's copy, which is shown until the visit's own listener answers. */
  listedVisit: Visit | undefined;
  onReviewed: () => void;
}

export function SelectedVisit({ visitId, listedVisit, onReviewed }: SelectedVisitProps) {
  const { t } = useTranslation('visits');
  const visitQuery = useReceivedVisits('id', visitId);
  const data = visitQuery.data ?? (listedVisit && [listedVisit]);
  return (
    <QueryBoundary query={{ ...visitQuery, data }} skeleton={<ReviewSkeleton />}>
      {([visit]) =>
        visit ? (
          <VisitReview visit={visit} onReviewed={onReviewed} />
        ) : (
          <EmptyState icon={mdiClipboardOffOutline} tone="muted" message={t('review.notFound')} />
        )
      }
    </QueryBoundary>
  );
}
