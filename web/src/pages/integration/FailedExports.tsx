import { Box, Button, Group, Text } from '@mantine/core';
import { mdiAlertOutline } from '@mdi/js';
import {
  type IntegrationOverview,
  retryExportsContract,
} from '@shelfroute/core/callables/integration';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { SectionCard } from '../../components/SectionCard';
import { TwoLineText } from '../../components/TwoLineText';
import { useCallable } from '../../hooks/useCallable';
import { useFormatters } from '../../hooks/useFormatters';
import classes from './Integration.module.css';
import { useRefreshOverview } from './useOverview';
import { useRunErrorText } from './useRunErrorText';

const LIST_HEIGHT = 260;
const RETRY_TIMEOUT_MS = 120_000;

export function FailedExports({
  overview: { failures, failure_count },
}: {
  overview: IntegrationOverview;
}) {
  const { t } = useTranslation(['integration', 'common']);
  const { formatDateTime, formatNumber } = useFormatters();
  const getErrorText = useRunErrorText();
  const retry = useCallable(retryExportsContract, {
    successMessage: t('failed.queued'),
    onSuccess: useRefreshOverview(),
    timeoutMs: RETRY_TIMEOUT_MS,
  });
  const getRetryProps = (failure_id: string | null) => ({
    loading: retry.isPending && retry.variables.failure_id === failure_id,
    onClick: () => retry.mutate({ failure_id }),
  });

  return (
    <SectionCard
      title={t('failed.title')}
      aside={
        failure_count > 1 && (
          <Button variant="light" {...getRetryProps(null)}>
            {t('failed.retryAll', { total: formatNumber(failure_count) })}
          </Button>
        )
      }
      isFlush
    >
      <Box mah={LIST_HEIGHT} style={{ overflowY: 'auto' }}>
        {failures.map(
          ({ id, subject, order_number, outlet_name, worker_name, failed_at, error }) => (
            <Group key={id} wrap="nowrap" className={classes.row}>
              <IconTile path={mdiAlertOutline} tone="error" />
              <Box flex={1} miw={0}>
                <TwoLineText
                  primary={t(`failed.${subject}`, { number: order_number, outlet: outlet_name })}
                  secondary={`${worker_name} · ${formatDateTime(failed_at)}`}
                />
                <Text size="sm" c="error" mt={2} style={{ overflowWrap: 'anywhere' }}>
                  {getErrorText(error)}
                </Text>
              </Box>
              <Button variant="default" flex="none" {...getRetryProps(id)}>
                {t('common:action.retry')}
              </Button>
            </Group>
          ),
        )}
      </Box>
    </SectionCard>
  );
}
