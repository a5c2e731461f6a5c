import { Stack, Text } from '@mantine/core';
import type { Tone } from '@shelfroute/core/theme';
import type { ReactNode } from 'react';

import { IconTile } from './IconTile';

interface EmptyStateProps {
  /** A path from `@mdi/js`. */
  icon: string;
  tone?: Tone;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone, message, action }: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" flex={1} h="100%" px="lg" py={48}>
      <IconTile path={icon} tone={tone} size={56} />
      <Text c="dimmed" ta="center" maw={420} style={{ textWrap: 'balance' }}>
        {message}
      </Text>
      {action}
    </Stack>
  );
}
