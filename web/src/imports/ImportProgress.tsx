import { Button, Group, Progress, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { countRows } from './importJob';
import type { ImportRun } from './useImportRun';

/** Keeps the animated bar visible before the first batch returns. */
const MIN_PERCENT = 4;

export function ImportProgress({ run, onStop }: { run: ImportRun; onStop: () => void }) {
  const { t } = useTranslation(['imports', 'common']);
  const { formatNumber } = useFormatters();
  const [isStopping, setIsStopping] = useState(false);
  const sentCount = countRows(run.job.batches.slice(0, run.reports.length));
  const totalCount = countRows(run.job.batches);

  function requestStop() {
    setIsStopping(true);
    onStop();
  }

  return (
    <Stack gap="sm" pt="sm">
      <Text fw={600} role="status" className="tabular">
        {t('progress.count', { sent: formatNumber(sentCount), total: formatNumber(totalCount) })}
      </Text>
      <Progress
        aria-label={t('progress.label')}
        value={Math.max(MIN_PERCENT, (100 * sentCount) / totalCount)}
        size="lg"
        animated
      />
      <Group wrap="nowrap" mt="sm">
        <Text size="sm" c="dimmed" flex={1}>
          {t('progress.hint')}
        </Text>
        <Button variant="default" loading={isStopping} onClick={requestStop}>
          {t('common:action.stop')}
        </Button>
      </Group>
    </Stack>
  );
}
