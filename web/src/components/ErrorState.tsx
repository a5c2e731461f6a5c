import { Button, Stack } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../locales/getErrorMessage';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Stack role="alert" flex={1}>
      <EmptyState
        icon={mdiAlertCircleOutline}
        tone="error"
        message={getErrorMessage(error)}
        action={
          <Button variant="default" onClick={() => onRetry()}>
            {t('action.retry')}
          </Button>
        }
      />
    </Stack>
  );
}
