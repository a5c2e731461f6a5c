import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '../../components/base/Skeleton';
import { useSnackbar } from '../../components/base/Snackbar';
import { EmptyState } from '../../components/base/States';
import { useIsOnline, useLoadStatus, useRefresh } from '../../hooks/useSync';

/** Tells a region without outlets from one whose outlets have not been downloaded yet. */
export function NoOutlets() {
  const { t } = useTranslation(['outlets', 'common']);
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const isOnline = useIsOnline();
  const { hasOutlets, errorCode } = useLoadStatus();
  const refresh = useRefresh();

  if (hasOutlets) {
    const openCensus = () => navigation.navigate('Tabs', { screen: 'Census' });
    return (
      <EmptyState
        icon="storefront-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: openCensus }}
      />
    );
  }
  if (isOnline && !errorCode) return <Skeleton rowCount={6} />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="warning"
      title={t('notLoaded.title')}
      message={t('notLoaded.message')}
      action={{
        label: t('common:retry'),
        onPress: () => refresh.mutate(undefined, { onError: showError }),
      }}
    />
  );
}
