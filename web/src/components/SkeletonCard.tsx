import { Paper, type PaperProps, Skeleton, Stack } from '@mantine/core';

/** The placeholder of a card that has a title. */
export function SkeletonCard(paperProps: PaperProps) {
  return (
    <Paper withBorder p="md" {...paperProps}>
      <Stack h="100%" gap="sm">
        <Skeleton h={16} w={120} maw="60%" radius="sm" flex="none" />
        <Skeleton flex={1} radius="sm" />
      </Stack>
    </Paper>
  );
}
