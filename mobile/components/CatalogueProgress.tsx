import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { useLoadStatus } from '../hooks/useSync';
import { Card } from './base/Card';
import { LabelledProgress } from './base/ProgressBar';

/** Renders nothing unless the catalogue is being downloaded. */
export function CatalogueProgress() {
  const { t } = useTranslation('today');
  const { formatNumber } = useFormatters();
  const { catalogueProgress } = useLoadStatus();
  if (!catalogueProgress?.totalCount) return null;
  const { loadedCount, totalCount } = catalogueProgress;

  return (
    <Card>
      <LabelledProgress
        label={t('catalogue.downloading')}
        detail={t('catalogue.progress', {
          loaded: formatNumber(loadedCount),
          total: formatNumber(totalCount),
        })}
        fraction={loadedCount / totalCount}
      />
    </Card>
  );
}
