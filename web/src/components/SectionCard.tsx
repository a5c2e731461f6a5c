import { Box, Group, Paper, type PaperProps, Title } from '@mantine/core';
import { type ReactNode, useId } from 'react';

interface SectionCardProps extends PaperProps {
  title?: ReactNode;
  /** Shown at the end of the title row. */
  aside?: ReactNode;
  /** Removes the padding around `children`, for rows that reach the card's edges. */
  isFlush?: boolean;
  children: ReactNode;
}

export function SectionCard({ title, aside, isFlush, children, ...paperProps }: SectionCardProps) {
  const titleId = useId();
  return (
    <Paper
      component="section"
      aria-labelledby={title ? titleId : undefined}
      withBorder
      miw={0}
      display="flex"
      style={{ flexDirection: 'column', overflow: 'hidden' }}
      {...paperProps}
    >
      {title && (
        <Group justify="space-between" wrap="nowrap" px="md" pt="md" pb={isFlush ? 4 : 0}>
          <Title id={titleId} order={2} size="h3">
            {title}
          </Title>
          {aside}
        </Group>
      )}
      <Box flex="1 1 auto" p={isFlush ? 0 : 'md'} pt={title && !isFlush ? 'sm' : undefined}>
        {children}
      </Box>
    </Paper>
  );
}
