import { Stack, Text } from '@mantine/core';
import type { Visit } from '@shelfroute/core/records/visit';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../../components/QueryBoundary';
import { SectionCard } from '../../../components/SectionCard';
import { AnswersCard } from './AnswersCard';
import { AttemptsCard } from './AttemptsCard';
import { OrderCard, StockCard } from './LineCards';
import { MediaCard } from './MediaCard';
import classes from './Review.module.css';
import { ReviewHeader } from './ReviewHeader';
import { useVisitDetails } from './useVisitDetails';
import { VisitAlerts } from './VisitAlerts';
import { VisitMap } from './VisitMap';

export function VisitReview({ visit, onReviewed }: { visit: Visit; onReviewed: () => void }) {
  const { t } = useTranslation('visits');
  const detailsQuery = useVisitDetails(visit);
  const details = detailsQuery.data;

  return (
    <Stack className={classes.root}>
      <ReviewHeader visit={visit} task={details?.task ?? null} onReviewed={onReviewed} />
      <VisitAlerts visit={visit} />
      <div className={classes.columns}>
        <VisitMap visit={visit} />
        {details?.template && visit.outcome === 'completed' && (
          <AnswersCard
            template={details.template}
            answers={visit.answers}
            mediaItems={details.mediaItems}
          />
        )}
      </div>
      <QueryBoundary query={detailsQuery} isFramed>
        {({ task, template, mediaItems, stockCount, order }) => (
          <>
            <MediaCard visit={visit} mediaItems={mediaItems} template={template} />
            {(stockCount ?? order) && (
              <div className={classes.columns} data-align="start">
                {stockCount && <StockCard stockCount={stockCount} />}
                {order && <OrderCard order={order} />}
              </div>
            )}
            {task?.instructions && (
              <SectionCard title={t('review.instructions')}>
                <Text size="sm" className={classes.userText}>
                  {task.instructions}
                </Text>
              </SectionCard>
            )}
          </>
        )}
      </QueryBoundary>
      <AttemptsCard visit={visit} />
    </Stack>
  );
}
