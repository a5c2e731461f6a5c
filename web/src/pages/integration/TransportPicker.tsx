import { Box, Group, Radio, SimpleGrid, Text } from '@mantine/core';
import { mdiApi, mdiDatabaseSyncOutline, mdiFolderSwapOutline, mdiLinkOff } from '@mdi/js';
import type { IntegrationOverview } from '@shelfroute/core/callables/integration';
import { type Transport, TRANSPORTS } from '@shelfroute/core/records/integration';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ToneLabel } from '../../components/ToneLabel';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import classes from './Integration.module.css';

const ICONS: Record<Transport, string> = {
  one_c: mdiDatabaseSyncOutline,
  json_api: mdiApi,
  files: mdiFolderSwapOutline,
  none: mdiLinkOff,
};

interface TransportPickerProps {
  overview: IntegrationOverview;
  /** Renders the setup of the selected transport. Selecting one does not switch to it. */
  children: (transport: Transport) => ReactNode;
}

export function TransportPicker({ overview, children }: TransportPickerProps) {
  const { t } = useTranslation('integration');
  const [parameters, setParameters] = useUrlParameters();
  const activeTransport = overview.settings.transport;
  const selected = TRANSPORTS.find((name) => name === parameters.connection) ?? activeTransport;
  return (
    <>
      <Radio.Group
        aria-label={t('picker')}
        value={selected}
        onChange={(connection) => setParameters({ connection })}
      >
        <SimpleGrid cols={{ base: 2, lg: 4 }}>
          {TRANSPORTS.map((transport) => (
            <Radio.Card key={transport} value={transport} radius="lg" className={classes.transport}>
              <IconTile
                path={ICONS[transport]}
                tone={transport === selected ? 'primary' : 'muted'}
              />
              <Box flex={1} miw={0}>
                <Group justify="space-between" gap={4} mih={24}>
                  <Text fw={600}>{t(`transport.${transport}.name`)}</Text>
                  {transport === activeTransport && transport !== 'none' && (
                    <ToneLabel tone="success">{t('active')}</ToneLabel>
                  )}
                </Group>
                <Text size="xs" c="dimmed">
                  {t(`transport.${transport}.summary`)}
                </Text>
              </Box>
            </Radio.Card>
          ))}
        </SimpleGrid>
      </Radio.Group>
      {children(selected)}
    </>
  );
}
