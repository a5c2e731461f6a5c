import { Alert, Grid, Skeleton, Stack } from '@mantine/core';
import { mdiTagOutline } from '@mdi/js';
import type { IntegrationOverview } from '@shelfroute/core/callables/integration';
import { hasHeldPrices } from '@shelfroute/core/records/integration';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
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
      {[96, 320, 200].map((height) => (
        <Skeleton key={height} h={height} radius="lg" />
      ))}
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
