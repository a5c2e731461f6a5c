import { Box, Group, Text, UnstyledButton } from '@mantine/core';
import type { Visit } from '@shelfroute/core/records/visit';
import { getVisitInstant, getVisitMinutes } from '@shelfroute/core/visitTime';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../components/joinDetails';
import { StatusLabel } from '../../../components/StatusLabel';
import { ToneLabel } from '../../../components/ToneLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import classes from '../VisitsPage.module.css';

function VisitLabel({ visit }: { visit: Visit }) {
  const { t } = useTranslation(['visits', 'domain']);
  const { formatDistance } = useFormatters();
  const [flag, ...otherFlags] = visit.review_flags;

  if (visit.review_status !== 'submitted') return <StatusLabel status={visit.review_status} />;
  if (!flag)
    return (
      visit.outcome === 'not_possible' && <ToneLabel tone="muted">{t('notPossible')}</ToneLabel>
    );
  return (
    <ToneLabel tone="warning">
      {flag === 'far_from_outlet'
        ? formatDistance(visit.distance_to_outlet_m ?? 0)
        : t(`domain:flag.${flag}`)}
      {otherFlags.length > 0 && ` +${otherFlags.length}`}
    </ToneLabel>
  );
}

interface VisitRowProps {
  visit: Visit;
  isSelected: boolean;
  onSelect: (visitId: string) => void;
}

export function VisitRow({ visit, isSelected, onSelect }: VisitRowProps) {
  const { t } = useTranslation('visits');
  const { formatDateTime } = useFormatters();
  const rowRef = useRef<HTMLButtonElement>(null);
  useEffect(() => {
    const row = rowRef.current;
    if (!isSelected || !row) return;
    row.scrollIntoView({ block: 'nearest' });
    if (row.parentElement?.contains(document.activeElement)) row.focus();
  }, [isSelected]);

  const minutes = getVisitMinutes(visit);
  const details = joinDetails(
    visit.owner_name,
    formatDateTime(getVisitInstant(visit)),
    minutes && t('minutes', { minutes }),
  );
  return (
    <UnstyledButton
      ref={rowRef}
      className={classes.row}
      aria-current={isSelected}
      onClick={() => onSelect(visit.id)}
    >
      <Box flex={1} miw={0}>
        <Group justify="space-between" gap="xs" wrap="nowrap" mih={24}>
          <Text size="sm" fw={600} truncate>
            {visit.outlet_name}
          </Text>
          <VisitLabel visit={visit} />
        </Group>
        <Text size="xs" c="dimmed" truncate>
          {details}
        </Text>
      </Box>
    </UnstyledButton>
  );
}
