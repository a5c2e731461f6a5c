import { Button, Loader } from '@mantine/core';
import { mdiLanConnect, mdiPlayOutline, mdiTrayArrowUp } from '@mdi/js';
import {
  type IntegrationOverview,
  runIntegrationContract,
} from '@shelfroute/core/callables/integration';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { useCallable } from '../../hooks/useCallable';
import { UploadModal } from './UploadModal';
import { useConnectionTest } from './useConnectionTest';
import { useRefreshOverview } from './useOverview';

export function IntegrationActions({ overview }: { overview: IntegrationOverview }) {
  const { t } = useTranslation('integration');
  const [isUploading, setIsUploading] = useState(false);
  const refreshOverview = useRefreshOverview();
  const { transport } = overview.settings;
  const test = useConnectionTest(transport);
  const run = useCallable(runIntegrationContract, {
    successMessage: t('runStarted'),
    onSuccess: refreshOverview,
  });
  const isRunning = overview.is_running || run.isPending;

  return (
    <>
      <Button
        variant="default"
        leftSection={<Icon path={mdiTrayArrowUp} size={18} />}
        onClick={() => setIsUploading(true)}
      >
        {t('upload.open')}
      </Button>
      {transport !== 'none' && (
        <>
          <Button
            variant="default"
            leftSection={<Icon path={mdiLanConnect} size={18} />}
            loading={test.isPending}
            onClick={() => test.mutate({})}
          >
            {t('test')}
          </Button>
          <Button
            leftSection={
              isRunning ? (
                <Loader size="xs" color="muted" />
              ) : (
                <Icon path={mdiPlayOutline} size={18} />
              )
            }
            disabled={isRunning}
            onClick={() => run.mutate({})}
          >
            {t(isRunning ? 'running' : 'runNow')}
          </Button>
        </>
      )}
      {isUploading && <UploadModal onClose={() => setIsUploading(false)} />}
    </>
  );
}
