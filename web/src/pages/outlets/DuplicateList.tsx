import { Alert, Button, Group, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../components/joinDetails';
import { TwoLineText } from '../../components/TwoLineText';
import type { PossibleDuplicate } from '../../directories/duplicateIndex';
import { useFormatters } from '../../hooks/useFormatters';
import { useUrlParameters } from '../../hooks/useUrlParameters';

export function DuplicateList({ duplicates }: { duplicates: PossibleDuplicate[] }) {
  const { t } = useTranslation('outlets');
  const { formatDistance } = useFormatters();
  const [, setParameters] = useUrlParameters();

  return (
    <Alert
      color="warning"
      role="note"
      title={t('possibleDuplicate')}
      styles={{ body: { minWidth: 0 } }}
    >
      <Stack gap="xs">
        {duplicates.map(({ outlet, distanceM }) => (
          <Group key={outlet.id} justify="space-between" wrap="nowrap">
            <TwoLineText
              primary={outlet.name}
              secondary={joinDetails(
                t('distanceAway', { distance: formatDistance(distanceM) }),
                outlet.address,
              )}
            />
            <Button
              variant="default"
              flex="none"
              onClick={() => setParameters({ action: 'merge', other: outlet.id })}
            >
              {t('merge.compare')}
            </Button>
          </Group>
        ))}
      </Stack>
    </Alert>
  );
}
