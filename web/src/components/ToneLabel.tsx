import { Badge } from '@mantine/core';
import type { Tone } from '@shelfroute/core/theme';
import type { ReactNode } from 'react';

export function ToneLabel({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <Badge
      component="span"
      variant="light"
      color={tone}
      radius="sm"
      h={24}
      px="xs"
      fz="xs"
      fw={600}
      tt="none"
      lts={0}
      flex="none"
      style={{ cursor: 'inherit' }}
    >
      {children}
    </Badge>
  );
}
