import { Group, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { usePageTitle } from '../hooks/usePageTitle';

interface PageProps {
  title: string;
  actions?: ReactNode;
  /** Fits the page to the window, so that a `DataTable` in it scrolls instead of the page. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function Page({ title, actions, isFullHeight, children }: PageProps) {
  usePageTitle(title);
  return (
    <Stack px={28} py="lg" h={isFullHeight ? '100%' : undefined} mih={480}>
      <Group justify="space-between" gap="sm" mih={40}>
        <Title order={1} lineClamp={2} flex="1 1 0" miw="min-content">
          {title}
        </Title>
        {actions && <Group gap="sm">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
