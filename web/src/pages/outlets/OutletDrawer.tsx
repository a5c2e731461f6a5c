import { Alert, Anchor, Drawer, Group, SimpleGrid, Stack, Table } from '@mantine/core';
import { toCoordinates } from '@shelfroute/core/geo';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { BaseMap } from '../../components/map/BaseMap';
import { MapMarker } from '../../components/map/MapMarker';
import { MediaGrid } from '../../components/media/MediaGrid';
import { StatusLabel } from '../../components/StatusLabel';
import { ToneLabel } from '../../components/ToneLabel';
import type { PossibleDuplicate } from '../../directories/duplicateIndex';
import { useDialogProps } from '../../hooks/useDialogProps';
import { DuplicateList } from './DuplicateList';
import { OutletActions } from './OutletActions';
import { OutletPoints } from './OutletPoints';
import { useOutletFacts } from './useOutletFacts';

interface OutletDrawerProps {
  outlet: Outlet;
  /** The outlet that this one was merged into. */
  survivor: Outlet | undefined;
  duplicates: PossibleDuplicate[];
  onClose: () => void;
}

export function OutletDrawer({ outlet, survivor, duplicates, onClose }: OutletDrawerProps) {
  const { t } = useTranslation('outlets');
  const facts = useOutletFacts().filter(({ getText }) => getText(outlet));
  const position = toCoordinates(outlet.lat, outlet.lon);
  const dialogProps = useDialogProps();

  return (
    <Drawer {...dialogProps} size={600} title={outlet.name} onClose={onClose}>
      <Stack>
        <Group gap="xs">
          <StatusLabel status={outlet.status} />
          {outlet.is_archived && <ToneLabel tone="muted">{t('archivedLabel')}</ToneLabel>}
          <Anchor
            component={Link}
            to={`/visits?queue=all&outlet=${outlet.id}`}
            size="sm"
            fw={500}
            ml="auto"
          >
            {t('link.visits')}
          </Anchor>
          <Anchor component={Link} to={`/tasks?outlet=${outlet.id}`} size="sm" fw={500} ml="xs">
            {t('link.tasks')}
          </Anchor>
        </Group>
        {survivor && (
          <Alert color="muted" role="note">
            {t('mergedInto')}{' '}
            <Anchor
              component={Link}
              to={`/outlets?outlet=${survivor.id}`}
              inherit
              fw={600}
              underline="always"
            >
              {survivor.name}
            </Anchor>
          </Alert>
        )}
        <OutletActions outlet={outlet} onApproved={onClose} />
        {duplicates.length > 0 && <DuplicateList duplicates={duplicates} />}
        <SimpleGrid cols={position && outlet.facade_media_id ? 2 : 1} spacing="sm">
          {outlet.facade_media_id && (
            <MediaGrid
              items={[{ id: outlet.facade_media_id, kind: 'photo', caption: t('facade') }]}
              minTileWidth={240}
            />
          )}
          {position && (
            <BaseMap label={t('mapLabel')} points={[position]} mih={180}>
              <OutletPoints outlets={duplicates.map((duplicate) => duplicate.outlet)} />
              <MapMarker position={position} label={outlet.name} />
            </BaseMap>
          )}
        </SimpleGrid>
        <Table layout="fixed" horizontalSpacing={0} verticalSpacing="sm">
          <Table.Tbody>
            {facts.map(({ label, getText }) => (
              <Table.Tr key={label}>
                <Table.Th scope="row" w={180} c="dimmed" fw={400}>
                  {label}
                </Table.Th>
                <Table.Td style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
                  {getText(outlet)}
                </Table.Td>
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Stack>
    </Drawer>
  );
}
