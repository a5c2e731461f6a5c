import { Progress, Stack, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { getErrorMessage } from '../locales/getErrorMessage';
import { ErrorAlert } from './ErrorAlert';

interface BatchProgressProps {
  savedCount: number;
  totalCount: number;
  isPending: boolean;
  error: Error | null;
}

export function BatchProgress({ savedCount, totalCount, isPending, error }: BatchProgressProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const progress = t('progress.saved', {
    saved: formatNumber(savedCount),
    total: formatNumber(totalCount),
  });

  if (error) {
    const sentences = [
      getErrorMessage(error),
      savedCount > 0 && `${progress}.`,
      t('progress.retryHint'),
    ];
    return <ErrorAlert message={compact(sentences).join(' ')} />;
  }
  if (!isPending || totalCount === 1) return null;
  return (
    <Stack gap={6}>
      <Text size="sm" role="status">
        {progress}
      </Text>
      <Progress
        aria-label={progress}
        value={Math.max(2, (100 * savedCount) / totalCount)}
        animated
      />
    </Stack>
  );
}
