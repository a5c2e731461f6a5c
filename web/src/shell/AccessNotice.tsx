import { Button, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../hooks/useDependencies';
import { Notice } from './Notice';

interface AccessNoticeProps {
  title: string;
  message: string;
  onRetry?: () => void;
}

export function AccessNotice({ title, message, onRetry }: AccessNoticeProps) {
  const { t } = useTranslation();
  const { auth } = useDependencies();
  return (
    <Notice title={title} message={message}>
      <Group gap="sm" grow>
        <Button variant="default" onClick={() => void auth.signOut()}>
          {t('account.signOut')}
        </Button>
        {onRetry && <Button onClick={onRetry}>{t('action.retry')}</Button>}
      </Group>
    </Notice>
  );
}
