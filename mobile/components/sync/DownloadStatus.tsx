import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline, useLoadStatus } from '../../hooks/useSync';
import { Banner } from '../base/Banner';
import { Card } from '../base/Card';
import { LabelledProgress } from '../base/ProgressBar';

/** Shows the catalogue download, or why tasks and directories are not being updated. */
export function DownloadStatus() {
  const { t } = useTranslation(['sync', 'errors']);
  const { formatNumber } = useFormatters();
  const { catalogueProgress, errorCode } = useLoadStatus();
  const isOnline = useIsOnline();

  if (catalogueProgress) {
    const { loadedCount, totalCount } = catalogueProgress;
    return (
      <Card>
        <LabelledProgress
          fraction={loadedCount / totalCount}
          label={t('catalogue.title')}
          detail={t('catalogue.progress', {
            loaded: formatNumber(loadedCount),
            total: formatNumber(totalCount),
          })}
        />
      </Card>
    );
  }
  if (!errorCode || !isOnline) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      tone="warning"
      title={t('downloadFailed')}
      message={t(`errors:${errorCode}`)}
    />
  );
}
