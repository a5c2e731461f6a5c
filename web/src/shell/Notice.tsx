import { Center, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { Logo } from '../components/Logo';
import { usePageTitle } from '../hooks/usePageTitle';

interface NoticeProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** A whole-window message for a user who cannot enter the panel. */
export function Notice({ title, message, children }: NoticeProps) {
  usePageTitle(title);
  return (
    <Center component="main" mih="100dvh" p="md">
      <Paper withBorder p="xl" w={440}>
        <Stack>
          <Logo />
          <Title order={1} mt="xs">
            {title}
          </Title>
          {message && <Text c="dimmed">{message}</Text>}
          {children}
        </Stack>
      </Paper>
    </Center>
  );
}
