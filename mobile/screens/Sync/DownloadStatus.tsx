import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/base/Banner';
import { CatalogueProgress } from '../../components/CatalogueProgress';
import { useIsOnline, useLoadStatus } from '../../hooks/useSync';

/** Shows the catalogue download, or why tasks and directories are not being updated. */
export function DownloadStatus() {
  const { t } = useTranslation(['sync', 'errors']);
  const { catalogueProgress, errorCode } = useLoadStatus();
  const isOnline = useIsOnline();

  if (catalogueProgress) return <CatalogueProgress />;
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
