import { Button, List, Stack } from '@mantine/core';
import { mdiSwapHorizontal } from '@mdi/js';
import type { IntegrationOverview } from '@shelfroute/core/callables/integration';
import {
  getExportPrefix,
  getImportPrefix,
  type Transport,
} from '@shelfroute/core/records/integration';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { SectionCard } from '../../components/SectionCard';
import { ApiForm } from './ApiForm';
import { CopyField } from './CopyField';
import { ExchangeCredentials } from './ExchangeCredentials';
import { useSwitchTransport } from './useSwitchTransport';

const STEP_KEYS = ['first', 'second', 'third'] as const;

interface ConnectionCardProps {
  transport: Transport;
  overview: IntegrationOverview;
}

export function ConnectionCard({ transport, overview }: ConnectionCardProps) {
  const { t } = useTranslation('integration');
  const { bucket, settings } = overview;
  const isActive = transport === settings.transport;
  const { switchTransport, isPending } = useSwitchTransport(settings.transport);

  return (
    <SectionCard title={t(`transport.${transport}.title`)} h="100%">
      <Stack>
        {transport === 'none' ? (
          <EmptyState icon={mdiSwapHorizontal} message={t('offMessage')} />
        ) : (
          <List type="ordered" size="sm" spacing={6}>
            {STEP_KEYS.map((key) => (
              <List.Item key={key}>{t(`steps.${transport}.${key}`)}</List.Item>
            ))}
          </List>
        )}
        {transport === 'one_c' && isActive && <ExchangeCredentials overview={overview} />}
        <ApiForm overview={overview} isVisible={transport === 'json_api'} />
        {transport === 'files' && (
          <>
            <CopyField
              label={t('files.importPrefix')}
              value={`${bucket}/${getImportPrefix(settings.org_id)}`}
            />
            <CopyField
              label={t('files.exportPrefix')}
              value={`${bucket}/${getExportPrefix(settings.org_id)}`}
            />
          </>
        )}
        {!isActive && transport !== 'json_api' && (
          <Button
            w="fit-content"
            loading={isPending}
            onClick={() => switchTransport({ transport })}
          >
            {t(`transport.${transport}.activate`)}
          </Button>
        )}
      </Stack>
    </SectionCard>
  );
}
