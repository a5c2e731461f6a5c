import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/base/Banner';
import { useIsOnline } from '../../hooks/useSync';

interface Props {
  query: Pick<UseQueryResult<unknown>, 'isRefetchError' | 'refetch'>;
}

/** Warns that the data on screen is from before a failed refetch. Offline, the header does. */
export function RefetchError({ query }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const isOnline = useIsOnline();
  if (!query.isRefetchError || !isOnline) return null;

  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={t('refetchFailed')}
      action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
    />
  );
}
