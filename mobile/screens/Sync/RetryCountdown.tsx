import { useTranslation } from 'react-i18next';

import { Text } from '../../components/base/Text';
import { useNow } from '../../hooks/useNow';

export function RetryCountdown({ nextAttemptAt }: { nextAttemptAt: number }) {
  const { t } = useTranslation('sync');
  const seconds = Math.ceil((nextAttemptAt - useNow(1000)) / 1000);
  if (seconds <= 0) return null;

  return (
    <Text color="muted" isTabular>
      {seconds < 60
        ? t('entry.nextTrySeconds', { seconds })
        : t('entry.nextTryMinutes', { minutes: Math.ceil(seconds / 60) })}
    </Text>
  );
}
