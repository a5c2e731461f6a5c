import { Anchor, Text } from '@mantine/core';
import type { Visit } from '@shelfroute/core/records/visit';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '../../../components/SectionCard';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import { getVisitInstant } from '@shelfroute/core/visitTime';
import classes from './Review.module.css';
import { useReceivedVisits } from './useReceivedVisits';

/** Lists every visit made for the same task, when there is more than one. */
export function AttemptsCard({ visit }: { visit: Visit }) {
  const { t } = useTranslation('visits');
  const { formatDateTime } = useFormatters();
  const [, setParameters] = useUrlParameters();
  const attempts = sortBy(useReceivedVisits('task_id', visit.task_id).data ?? [], ['received_at']);
  if (attempts.length < 2) return null;

  return (
    <SectionCard title={t('attempts.title')} isFlush>
      {attempts.map((attempt, index) => {
        const label = t('attempts.attempt', { number: index + 1 });
        return (
          <div key={attempt.id} className={classes.row}>
            <div>
              {attempt.id === visit.id ? (
                <Text span size="sm" fw={600}>
                  {label} ({t('attempts.shown')})
                </Text>
              ) : (
                <Anchor
                  component="button"
                  size="sm"
                  fw={600}
                  onClick={() => setParameters({ visit: attempt.id })}
                >
                  {label}
                </Anchor>
              )}
              <Text span size="sm" c="dimmed">
                {` · ${attempt.owner_name} · ${formatDateTime(getVisitInstant(attempt))}`}
              </Text>
              <Text size="sm" className={classes.userText}>
                {attempt.review_comment}
              </Text>
            </div>
            <StatusLabel status={attempt.review_status} />
          </div>
        );
      })}
    </SectionCard>
  );
}
