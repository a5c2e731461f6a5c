import { Group, Stack, Text } from '@mantine/core';
import {
  mdiCalendarAlertOutline,
  mdiCartRemove,
  mdiCheck,
  mdiClockAlertOutline,
  mdiCloudUploadOutline,
  mdiContentDuplicate,
  mdiCrosshairsOff,
  mdiCrosshairsQuestion,
  mdiMapMarkerAlertOutline,
  mdiMapMarkerOffOutline,
  mdiMapMarkerQuestionOutline,
  mdiStoreAlertOutline,
  mdiStoreOffOutline,
  mdiUndo,
} from '@mdi/js';
import type { ReviewFlag, Visit } from '@shelfroute/core/records/visit';
import type { Tone } from '@shelfroute/core/theme';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { joinDetails } from '../../../components/joinDetails';
import { useUsers } from '../../../directories/useUsers';
import { useFormatters } from '../../../hooks/useFormatters';
import classes from './Review.module.css';

const FLAG_ICONS: Record<ReviewFlag, string> = {
  far_from_outlet: mdiMapMarkerAlertOutline,
  low_accuracy: mdiCrosshairsQuestion,
  no_position: mdiCrosshairsOff,
  mocked_location: mdiMapMarkerOffOutline,
  device_clock_wrong: mdiClockAlertOutline,
  task_changed: mdiCalendarAlertOutline,
  duplicate_visit: mdiContentDuplicate,
  outlet_unavailable: mdiStoreAlertOutline,
  order_mismatch: mdiCartRemove,
  media_pending: mdiCloudUploadOutline,
};

interface VisitAlertProps {
  tone: Tone;
  icon: string;
  text: string;
  comment?: string | null;
}

function VisitAlert({ tone, icon, text, comment }: VisitAlertProps) {
  return (
    <Group
      bg={`${tone}.1`}
      c={tone}
      bdrs="md"
      px="md"
      py="sm"
      gap="sm"
      align="flex-start"
      wrap="nowrap"
    >
      <Icon path={icon} />
      <div>
        <Text size="sm" fw={500}>
          {text}
        </Text>
        {comment && (
          <Text size="sm" c="black" mt={2} className={classes.userText}>
            {comment}
          </Text>
        )}
      </div>
    </Group>
  );
}

/** The review decision, the reason that a visit was not possible, and a sentence for each flag. */
export function VisitAlerts({ visit }: { visit: Visit }) {
  const { t } = useTranslation(['visits', 'domain']);
  const { formatDistance, formatDateTime } = useFormatters();
  const reviewer = useUsers().data?.find(({ id }) => id === visit.reviewed_by);
  const { review_status, reviewed_at, not_possible_reason } = visit;

  const alerts: VisitAlertProps[] = [];
  if (review_status !== 'submitted' && reviewed_at !== null)
    alerts.push({
      tone: review_status === 'approved' ? 'success' : 'warning',
      icon: review_status === 'approved' ? mdiCheck : mdiUndo,
      text: joinDetails(
        t(`domain:status.${review_status}`),
        reviewer?.full_name,
        formatDateTime(reviewed_at),
      ),
      comment: visit.review_comment,
    });
  if (visit.outcome === 'not_possible')
    alerts.push({
      tone: 'muted',
      icon: mdiStoreOffOutline,
      text: t('review.notPossible', {
        reason: t(`domain:notPossibleReason.${not_possible_reason ?? 'other'}`),
      }),
      comment: visit.not_possible_comment,
    });
  for (const flag of visit.review_flags)
    alerts.push({
      tone: 'warning',
      icon: FLAG_ICONS[flag],
      text: t(`domain:flagExplanation.${flag}`, {
        distance: formatDistance(visit.distance_to_outlet_m ?? 0),
        received: visit.received_media_count,
        total: visit.media_ids.length,
      }),
    });
  if (visit.outlet_lat === null)
    alerts.push({
      tone: 'muted',
      icon: mdiMapMarkerQuestionOutline,
      text: t('map.noOutletPosition'),
    });

  if (alerts.length === 0) return null;
  return (
    <Stack gap="xs">
      {alerts.map((alert) => (
        <VisitAlert key={alert.icon} {...alert} />
      ))}
    </Stack>
  );
}
