import { Button, Stack } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';

/** Replaces content that threw while rendering, or whose code could not be downloaded. */
export function CrashNotice() {
  const { t } = useTranslation();
  return (
    <Stack role="alert" mih="80dvh">
      <EmptyState
        icon={mdiAlertCircleOutline}
        tone="error"
        message={t('crash')}
        action={<Button onClick={() => window.location.reload()}>{t('action.reload')}</Button>}
      />
    </Stack>
  );
}
