import { Anchor, Box, Button, Group, Text, Title } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { reviewVisitContract } from '@shelfroute/core/callables/visits';
import type { Task } from '@shelfroute/core/records/task';
import type { Visit } from '@shelfroute/core/records/visit';
import { getVisitInstant, hasReliableClock } from '@shelfroute/core/visitTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Icon } from '../../../components/Icon';
import { StatusLabel } from '../../../components/StatusLabel';
import { useCallable } from '../../../hooks/useCallable';
import { useFormatters } from '../../../hooks/useFormatters';
import { ReturnModal } from './ReturnModal';
import classes from './Review.module.css';

interface ReviewHeaderProps {
  visit: Visit;
  task: Task | null;
  onReviewed: () => void;
}

function getTimeliness(visit: Visit, task: Task | null) {
  if (task?.origin === 'unplanned') return 'unplanned';
  if (!task?.result || task.current_visit_id !== visit.id) return null;
  return task.result.is_late ? 'late' : 'onTime';
}

export function ReviewHeader({ visit, task, onReviewed }: ReviewHeaderProps) {
  const { t } = useTranslation('visits');
  const { formatDate, formatTime } = useFormatters();
  const [isReturning, setIsReturning] = useState(false);
  const approveVisit = useCallable(reviewVisitContract, {
    successMessage: t('review.approved', { outlet: visit.outlet_name }),
  });
  const isSubmitted = visit.review_status === 'submitted';

  const times = hasReliableClock(visit)
    ? `${formatTime(visit.started_at)} – ${formatTime(visit.finished_at)}`
    : t('review.receivedAt', { time: formatTime(visit.received_at) });
  const timeliness = getTimeliness(visit, task);

  return (
    <Group className={classes.header} justify="space-between" gap="sm">
      <Box flex="1 1 320px" miw={0}>
        <Group gap="xs" wrap="nowrap">
          <Title order={2} lineClamp={2}>
            <Anchor
              component={Link}
              to={`/visits?outlet=${visit.outlet_id}&visit=${visit.id}`}
              title={t('history.open')}
              inherit
              c="inherit"
            >
              {visit.outlet_name}
            </Anchor>
          </Title>
          <StatusLabel status={visit.review_status} />
        </Group>
        <Text size="sm" c="dimmed">
          {visit.owner_name} · {formatDate(getVisitInstant(visit), 'long')}, {times}
          {timeliness && ` · ${t(`review.${timeliness}`)}`}
        </Text>
      </Box>
      {isSubmitted && (
        <Group gap="sm">
          <Button
            variant="default"
            c="primary"
            disabled={approveVisit.isPending}
            onClick={() => setIsReturning(true)}
          >
            {t('review.return')}
          </Button>
          <Button
            leftSection={<Icon path={mdiCheck} size={16} />}
            loading={approveVisit.isPending}
            onClick={() =>
              approveVisit.mutate(
                { visit_id: visit.id, decision: 'approved' },
                { onSuccess: onReviewed },
              )
            }
          >
            {t('review.approve')}
          </Button>
        </Group>
      )}
      {isSubmitted && isReturning && (
        <ReturnModal visit={visit} onReturned={onReviewed} onClose={() => setIsReturning(false)} />
      )}
    </Group>
  );
}
