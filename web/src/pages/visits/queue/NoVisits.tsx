import { Button } from '@mantine/core';
import { mdiCheckAll, mdiClipboardTextOutline, mdiMagnify } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { EmptyState } from '../../../components/EmptyState';
import { countActiveFilters, type VisitFilters } from '../useVisitFilters';

export function NoVisits({ filters }: { filters: VisitFilters }) {
  const { t } = useTranslation(['visits', 'common']);
  const renderLink = (label: string, path: string) => (
    <Button component={Link} to={path} variant="default">
      {label}
    </Button>
  );

  if (countActiveFilters(filters) > 0)
    return (
      <EmptyState
        icon={mdiMagnify}
        tone="muted"
        message={t('empty.noMatch')}
        action={renderLink(t('common:action.clearFilters'), `/visits?queue=${filters.queue}`)}
      />
    );
  if (filters.queue === 'all')
    return (
      <EmptyState
        icon={mdiClipboardTextOutline}
        message={t('empty.all')}
        action={renderLink(t('empty.assign'), '/tasks?create=1')}
      />
    );
  return (
    <EmptyState
      icon={mdiCheckAll}
      tone="success"
      message={t(`empty.${filters.queue}`)}
      action={renderLink(t('empty.showAll'), '/visits?queue=all')}
    />
  );
}
