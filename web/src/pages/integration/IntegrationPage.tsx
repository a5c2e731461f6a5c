import { Alert, Grid, Group, SimpleGrid, Stack } from '@mantine/core';
import { mdiTagOutline } from '@mdi/js';
import type { IntegrationOverview } from '@shelfroute/core/callables/integration';
import { hasHeldPrices, TRANSPORTS } from '@shelfroute/core/records/integration';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SkeletonCard } from '../../components/SkeletonCard';
import { ConnectionCard } from './ConnectionCard';
import { FailedExports } from './FailedExports';
import { IntegrationActions } from './IntegrationActions';
import { OptionsCard } from './OptionsCard';
import { RunList } from './RunList';
import { TransportPicker } from './TransportPicker';
import { useOverview } from './useOverview';

function IntegrationSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('loading')}>
      <SimpleGrid cols={{ base: 2, lg: 4 }}>
        {TRANSPORTS.map((transport) => (
          <SkeletonCard key={transport} h={92} />
        ))}
      </SimpleGrid>
      <Group>
        <SkeletonCard h={400} flex={7} />
        <SkeletonCard h={400} flex={5} />
      </Group>
    </Stack>
  );
}

function IntegrationContent({ overview }: { overview: IntegrationOverview }) {
  const { t } = useTranslation('integration');
  const { settings } = overview;
  return (
    <>
      {hasHeldPrices(settings) && (
        <Alert
          color="warning"
          role="status"
          icon={<Icon path={mdiTagOutline} />}
          title={t('held.title')}
        >
          {t('held.message')}
        </Alert>
      )}
      {overview.failure_count > 0 && <FailedExports overview={overview} />}
      <TransportPicker overview={overview}>
        {(transport) => (
          <Grid>
            <Grid.Col span={{ base: 12, md: 7 }}>
              <ConnectionCard transport={transport} overview={overview} />
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 5 }}>
              <OptionsCard transport={transport} settings={settings} />
            </Grid.Col>
          </Grid>
        )}
      </TransportPicker>
      <RunList lastJobAt={settings.last_job_at} />
    </>
  );
}

export function IntegrationPage() {
  const { t } = useTranslation('integration');
  const query = useOverview();
  return (
    <Page title={t('title')} actions={query.data && <IntegrationActions overview={query.data} />}>
      <QueryBoundary query={query} skeleton={<IntegrationSkeleton />} isFramed>
        {(overview) => <IntegrationContent overview={overview} />}
      </QueryBoundary>
    </Page>
  );
}
