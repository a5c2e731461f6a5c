import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

interface UnavailablePageProps {
  title: string;
  icon: string;
  message: string;
}

export function UnavailablePage({ title, icon, message }: UnavailablePageProps) {
  const { t } = useTranslation();
  return (
    <Page title={title} isFullHeight>
      <EmptyState
        icon={icon}
        message={message}
        action={
          <Button component={Link} to="/">
            {t('notFound.action')}
          </Button>
        }
      />
    </Page>
  );
}
