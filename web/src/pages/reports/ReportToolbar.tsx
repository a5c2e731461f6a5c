import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchInput } from '../../components/SearchInput';
import { useUrlParameters } from '../../hooks/useUrlParameters';

interface ReportToolbarProps {
  hasSearch?: boolean;
  /** Shown at the end of the row. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function ReportToolbar({ hasSearch, actions, children }: ReportToolbarProps) {
  const { t } = useTranslation();
  const [{ search = '' }, setParameters] = useUrlParameters();
  return (
    <Group gap="sm" mih={40} flex="none">
      {children}
      {hasSearch && (
        <SearchInput
          label={t('action.search')}
          width={160}
          value={search}
          onChange={(text) => setParameters({ search: text })}
        />
      )}
      <Group gap="sm" ml="auto">
        {actions}
      </Group>
    </Group>
  );
}
