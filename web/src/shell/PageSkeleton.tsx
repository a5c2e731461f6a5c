import { Paper, Skeleton, Stack } from '@mantine/core';

import { SkeletonRows } from '../components/SkeletonRows';

export function PageSkeleton() {
  return (
    <Stack px={28} py="lg">
      <Skeleton h={32} w={200} my={4} />
      <Paper withBorder>
        <SkeletonRows />
      </Paper>
    </Stack>
  );
}
