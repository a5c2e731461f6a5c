import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { mdiHistory } from '@mdi/js';
import { queryOrganisation } from '@shelfroute/client/queries';
import type { IntegrationRun } from '@shelfroute/core/records/integrationRun';
import { limit, orderBy } from 'firebase/firestore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useSession';
import { RunErrorsModal } from './RunErrorsModal';
import { useRunColumns } from './useRunColumns';

const PAGE_SIZE = 100;
const TABLE_HEIGHT = 560;

export function RunList({ lastJobAt }: { lastJobAt: number | null }) {
  const { t } = useTranslation('integration');
  const { formatDateTime } = useFormatters();
  const [runLimit, setRunLimit] = useState(PAGE_SIZE);
  const [openRun, setOpenRun] = useState<IntegrationRun | null>(null);
  const columns = useRunColumns(setOpenRun);
  const query = useLiveQuery(
    queryOrganisation(
      useSession(),
      'integrationRuns',
      orderBy('started_at', 'desc'),
      limit(runLimit),
    ),
  );

  return (
    <Stack gap="sm" mt="xs">
      <Group justify="space-between">
        <Title order={2} size="h3">
          {t('runs.title')}
        </Title>
        {lastJobAt && (
          <Text size="sm" c="dimmed">
            {t('runs.lastJob', { time: formatDateTime(lastJobAt) })}
          </Text>
        )}
      </Group>
      <QueryBoundary query={query} isFramed>
        {(runs) => (
          <DataTable
            label={t('runs.title')}
            rows={runs}
            columns={columns}
            maxHeight={TABLE_HEIGHT}
            emptyState={<EmptyState icon={mdiHistory} message={t('runs.empty')} />}
          />
        )}
      </QueryBoundary>
      {query.data?.length === runLimit && (
        <Button variant="default" mx="auto" onClick={() => setRunLimit(runLimit + PAGE_SIZE)}>
          {t('runs.showEarlier')}
        </Button>
      )}
      {openRun && <RunErrorsModal run={openRun} onClose={() => setOpenRun(null)} />}
    </Stack>
  );
}
