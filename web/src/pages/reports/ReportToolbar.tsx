import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchFilter } from '../../components/SearchFilter';

interface ReportToolbarProps {
  hasSearch?: boolean;
  /** Shown at the end of the row. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function ReportToolbar({ hasSearch, actions, children }: ReportToolbarProps) {
  const { t } = useTranslation();
  return (
    <Group gap="sm" mih={40} flex="none">
      {children}
      {hasSearch && <SearchFilter label={t('action.search')} width="18vw" />}
      <Group gap="sm" ml="auto">
        {actions}
      </Group>
    </Group>
  );
}
