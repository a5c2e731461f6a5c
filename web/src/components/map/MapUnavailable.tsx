import { mdiMapMarkerOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

export function MapUnavailable() {
  const { t } = useTranslation();
  return <EmptyState icon={mdiMapMarkerOffOutline} tone="muted" message={t('map.unavailable')} />;
}
