import type { Outlet } from '@shelfroute/core/records/outlet';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/base/Card';
import { DetailRow } from '../../components/base/DetailRow';
import { Text } from '../../components/base/Text';
import { MediaThumbnails } from '../../components/media/MediaThumbnails';
import { useFormatters } from '../../hooks/useFormatters';
import { useFacadePhoto } from '../../hooks/useOutlets';

export function OutletFacts({ outlet }: { outlet: Outlet }) {
  const { t } = useTranslation(['outlets', 'media']);
  const { formatDate } = useFormatters();
  const { data: facadePhoto } = useFacadePhoto(outlet.facade_media_id);
  const { last_visit_at, contact_name, external_code, notes } = outlet;

  return (
    <ListCard>
      <DetailRow
        label={t('facts.lastVisit')}
        value={last_visit_at === null ? t('neverVisited') : formatDate(last_visit_at, 'withYear')}
        isMuted={last_visit_at === null}
      />
      {contact_name ? <DetailRow label={t('facts.contact')} value={contact_name} /> : null}
      {external_code ? <DetailRow label={t('facts.code')} value={external_code} /> : null}
      {notes ? (
        <DetailRow label={t('facts.notes')}>
          <Text>{notes}</Text>
        </DetailRow>
      ) : null}
      {facadePhoto && (
        <DetailRow label={t('media:facade.title')}>
          <MediaThumbnails items={[facadePhoto]} />
        </DetailRow>
      )}
    </ListCard>
  );
}
