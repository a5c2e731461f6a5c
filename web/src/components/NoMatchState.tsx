import { Button } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { useUrlParameters } from '../hooks/useUrlParameters';
import { EmptyState } from './EmptyState';

interface NoMatchStateProps {
  message: string;
  /** The URL parameters that "Clear filters" removes. */
  filterNames: readonly string[];
}

export function NoMatchState({ message, filterNames }: NoMatchStateProps) {
  const { t } = useTranslation();
  const [, setParameters] = useUrlParameters();
  const clearFilters = () =>
    setParameters(Object.fromEntries([...filterNames, 'page'].map((name) => [name, null])));

  return (
    <EmptyState
      icon={mdiMagnify}
      tone="muted"
      message={message}
      action={
        <Button variant="default" onClick={clearFilters}>
          {t('action.clearFilters')}
        </Button>
      }
    />
  );
}
