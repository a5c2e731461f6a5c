import { Alert, Anchor, Drawer, Group, SimpleGrid, Stack } from '@mantine/core';
import { toCoordinates } from '@shelfroute/core/geo';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { DetailList } from '../../components/DetailList';
import { BaseMap } from '../../components/map/BaseMap';
import { MapMarker } from '../../components/map/MapMarker';
import { MediaGrid } from '../../components/media/MediaGrid';
import { StatusLabel } from '../../components/StatusLabel';
import { ToneLabel } from '../../components/ToneLabel';
import type { PossibleDuplicate } from '../../directories/duplicateIndex';
import { useDialogProps } from '../../hooks/useDialogProps';
import { DuplicateList } from './DuplicateList';
import { OutletActions } from './OutletActions';
import { getOutletCategory } from './outletCategories';
import { OutletPoints } from './OutletPoints';
import { useOutletFacts } from './useOutletFacts';

interface OutletDrawerProps {
  outlet: Outlet;
  /** The outlet that this one was merged into. */
  survivor: Outlet | undefined;
  duplicates: PossibleDuplicate[];
  onClose: () => void;
}

function OutletStatus({ outlet }: { outlet: Outlet }) {
  const { t } = useTranslation('outlets');
  const category = getOutletCategory(outlet);
  if (category === 'approved') return <ToneLabel tone="success">{t('activeLabel')}</ToneLabel>;
  if (category === 'archived') return <ToneLabel tone="muted">{t('archivedLabel')}</ToneLabel>;
  return <StatusLabel status={category} />;
}

export function OutletDrawer({ outlet, survivor, duplicates, onClose }: OutletDrawerProps) {
  const { t } = useTranslation('outlets');
  const facts = useOutletFacts();
  const position = toCoordinates(outlet.lat, outlet.lon);
  const dialogProps = useDialogProps();

  return (
    <Drawer {...dialogProps} title={outlet.name} onClose={onClose}>
      <Stack>
        <Group gap="xs">
          <OutletStatus outlet={outlet} />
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
        <DetailList
          details={facts.map(({ label, getText }) => ({ label, value: getText(outlet) }))}
        />
      </Stack>
    </Drawer>
  );
}
